export { AttachFindScreen } from './AttachFindScreen'
export { SpotsScreen } from './SpotsScreen'
