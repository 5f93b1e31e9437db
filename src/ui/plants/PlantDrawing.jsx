import { memo } from 'react'

import { DrawingCanvas } from './DrawingCanvas'
import { getDrawing } from './drawings'

export const PlantDrawing = memo(function PlantDrawing({ name, size, accessibilityLabel }) {
  return (
    <DrawingCanvas drawing={getDrawing(name)} size={size} accessibilityLabel={accessibilityLabel} />
  )
})
