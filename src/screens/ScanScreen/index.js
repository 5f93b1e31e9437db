export { ScanScreen } from './ScanScreen'
