export { FindLogScreen } from './FindLogScreen'
