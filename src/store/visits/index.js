export * from './actions/editVisit'
export * from './visitsSlice'
