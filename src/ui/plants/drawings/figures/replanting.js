import { createDrawing } from '../../geometry/drawing'
import { createBerry } from '../../geometry/fruit'
import { createLitter, createSoil } from '../../geometry/ground'
import { createPolygons, sampleEllipse } from '../../geometry/shapes'
import { FRUIT, ROOT } from '../../palette'
import { createDimensionLine, createFruitingPlant } from './figureParts'

export function drawReplanting() {
  const seedDepth = 34
  const seeds = [-10, 150].map(x =>
    createPolygons([sampleEllipse([x, seedDepth], 8, 6.5)], ROOT.fill, ROOT.outline)
  )
  const shapes = [
    ...createSoil(235, 112),
    ...createFruitingPlant({ position: [-130, 0], scale: 0.5 }),
    ...createLitter(-100, 225, 10, 38),
    ...createBerry([48, -92], 11, FRUIT.red, 1.18),
    ...[72, 90].map(x =>
      createPolygons([sampleEllipse([x, -88], 8, 6.5)], ROOT.fill, ROOT.outline)
    ),
    ...seeds,
    createDimensionLine([-32, 3], [-32, seedDepth], 90),
    createDimensionLine([-10, 54], [150, 54], 0)
  ]
  return createDrawing(shapes, {
    aspectRatio: 1.62,
    callouts: [
      { name: 'seeds', anchor: 'middle', label: [70, -120] },
      { name: 'litter', anchor: 'end', label: [176, -46], target: [196, -8] },
      { name: 'depth', anchor: 'end', label: [-42, 24] },
      { name: 'spacing', anchor: 'middle', label: [66, 74] }
    ]
  })
}
