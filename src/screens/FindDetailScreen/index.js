export { FindDetailScreen } from './FindDetailScreen'
