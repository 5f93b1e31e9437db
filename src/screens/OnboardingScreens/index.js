export { NoticeScreen } from './NoticeScreen'
export { PermissionsScreen } from './PermissionsScreen'
