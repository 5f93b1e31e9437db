export * from './actions/updatePermissions'
export * from './permissionsSlice'
