export { SpotDetailScreen } from './SpotDetailScreen'
