import { memo, useMemo } from 'react'

import { DrawingCanvas } from './DrawingCanvas'
import { getLogoShapes } from './logo'

export const Logo = memo(function Logo({ size }) {
  const drawing = useMemo(() => getLogoShapes(), [])
  return <DrawingCanvas drawing={drawing} size={size} />
})
