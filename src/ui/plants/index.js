export { Logo } from './Logo'
export { PlantDrawing } from './PlantDrawing'
