import { createDrawing } from '../../geometry/drawing'
import { createSoil } from '../../geometry/ground'
import { createLeaflets, pairLeaflet } from '../../geometry/leaf'
import { ORIGIN } from '../../geometry/points'
import { createStalk, transformShapes } from '../../geometry/shapes'
import { createHairs } from '../../geometry/surface'
import { COLORS, FOLIAGE, STALKS } from '../../palette'

const LEAF_COLORS = FOLIAGE.deep

// Obovate and round-tipped, with coarse teeth above a smooth wedge-shaped base.
const FORM = {
  // prettier-ignore
  profile: [[0.3, 0.13], [0.72, 0.36], [1, 0.62], [0.84, 0.84], [0.42, 0.96]],
  width: 0.66,
  teeth: { count: 8, depth: 0.075, start: 0.32, end: 0.97, variation: 0.08 },
  veins: { count: 8, sweep: 0.3, reach: 0.94 }
}

/** Creates a hairy petiole along `points` with three leaflets at its last point. */
function createLeaf(points, { angle = 0, scale = 1 } = {}) {
  const leaflets = createLeaflets(FORM, LEAF_COLORS, [
    ...pairLeaflet({ angle: 82, length: 80, stalkLength: 2 }),
    { length: 88, stalkLength: 5 }
  ])
  return [
    createHairs(points, COLORS.hair, { count: 44, length: 3 + 5 * scale }),
    createStalk(points, STALKS.reddish, 1.6 + 2 * scale),
    ...transformShapes(leaflets, { position: points.at(-1), angle, scale })
  ]
}

// prettier-ignore
function drawPlantWithRunner() {
  return createDrawing([
    ...createSoil(128, 16),
    createStalk([[-56, 0], [-20, -22], [40, -24], [92, -2]], STALKS.crimson, 3),
    ...createLeaf([[-56, 0], [-50, -70], [-36, -136]], { angle: 10, scale: 0.54 }),
    ...createLeaf([[-56, 0], [-68, -36], [-92, -66]], { angle: -38, scale: 0.46 }),
    ...createLeaf([[-56, 0], [-30, -44], [12, -74]], { angle: 52, scale: 0.48 }),
    ...createLeaf([[92, 0], [94, -22], [98, -46]], { angle: 12, scale: 0.3 })
  ])
}

export const WILD_STRAWBERRY_DRAWINGS = {
  wildStrawberryLeaf: () => createDrawing(createLeaf([[3, 84], ORIGIN])),
  wildStrawberryRunner: drawPlantWithRunner
}
