export { LabeledDrawing } from './LabeledDrawing'
export { Logo } from './Logo'
export { PlantDrawing } from './PlantDrawing'
