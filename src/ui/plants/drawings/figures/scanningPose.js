import { createDrawing } from '../../geometry/drawing'
import { createLitter, createSoil } from '../../geometry/ground'
import { createRange, movePoint } from '../../geometry/points'
import { createPolygons, transformShapes } from '../../geometry/shapes'
import { COLORS } from '../../palette'
import { createDimensionLine, createFruitingPlant } from './figureParts'

function createPhone() {
  const sampleRoundedRectangle = (halfWidth, halfHeight, radius) =>
    // prettier-ignore
    [[1, -1], [1, 1], [-1, 1], [-1, -1]].flatMap(([signX, signY], cornerIndex) => {
      const center = [signX * (halfWidth - radius), signY * (halfHeight - radius)]
      return createRange(4).map(index => movePoint(center, cornerIndex * 90 + index * 30, radius))
    })
  return [
    createPolygons([sampleRoundedRectangle(22, 42, 8)], COLORS.phone, COLORS.guideLine),
    createPolygons([sampleRoundedRectangle(18, 38, 5)], COLORS.litter[1]),
    ...createFruitingPlant({ position: [0, 16], scale: 0.085 })
  ]
}

export function drawScanningPose() {
  // prettier-ignore
  const fieldOfView = [[-160, -200], [228, -64], [228, 0], [-70, 0]]
  const shapes = [
    createPolygons([fieldOfView], COLORS.cameraView),
    ...createSoil(235, 22),
    ...createLitter(-225, 225, 14, 36),
    ...createFruitingPlant({ position: [66, 0], scale: 0.3 }),
    ...transformShapes(createPhone(), { position: [-170, -186], angle: 24 }),
    createDimensionLine([-120, -212], [86, -139], 20)
  ]
  return createDrawing(shapes, {
    aspectRatio: 1.8,
    callouts: [{ name: 'distance', anchor: 'start', label: [-14, -198] }]
  })
}
