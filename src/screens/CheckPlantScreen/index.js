export { CheckPlantScreen } from './CheckPlantScreen'
