import { createDrawing } from '../../geometry/drawing'
import { createBerry } from '../../geometry/fruit'
import { createLeaflets, createPetiole, pairLeaflet } from '../../geometry/leaf'
import { movePoint } from '../../geometry/points'
import { createPolygons, createStalk, sampleEllipse, transformShapes } from '../../geometry/shapes'
import { FOLIAGE, FRUIT, STALKS } from '../../palette'

const COLORS = FOLIAGE.deepOnRed

// Stalkless, with a wedge-shaped base and coarse teeth on the outer part only.
const FORM = {
  // prettier-ignore
  profile: [[0.2, 0.12], [0.62, 0.34], [0.98, 0.56], [0.76, 0.75], [0.28, 0.89]],
  width: 0.44,
  teeth: { count: 5, depth: 0.06, start: 0.4, end: 0.88 },
  veins: { count: 7 }
}

const createPalmateLeaflets = () =>
  createLeaflets(FORM, COLORS, [
    ...pairLeaflet({ angle: 116, length: 80 }),
    ...pairLeaflet({ angle: 57, length: 96 }),
    { length: 106 }
  ])

/** Creates forked stalks, `depth` levels deep, each ending in `createTip(point)`. */
function createForks(start, angle, length, depth, createTip) {
  const end = movePoint(start, angle, length)
  const tips =
    depth === 0
      ? createTip(end)
      : [-34, 30].flatMap(turn =>
          createForks(end, angle + turn, length * 0.8, depth - 1, createTip)
        )
  return [createStalk([start, end], STALKS.crimson, 1.6 + depth * 0.5), ...tips]
}

function drawVine() {
  // prettier-ignore
  const [vine, leftPetiole, rightPetiole] = [
    [[-120, 14], [-60, 0], [0, 6], [60, -2], [120, -18]],
    [[-56, 0], [-56, -26], [-62, -52]],
    [[54, -1], [54, -32], [62, -60]]
  ]
  const createLeaf = (petiole, angle) => [
    createStalk(petiole, COLORS.stalk, 3),
    ...transformShapes(createPalmateLeaflets(), { position: petiole[2], angle, scale: 0.56 })
  ]
  const createPad = tip => [createPolygons([sampleEllipse(tip, 3)], STALKS.crimson.fill)]
  return createDrawing([
    ...createLeaf(leftPetiole, -12),
    ...createLeaf(rightPetiole, 14),
    ...createForks([-56, 0], 165, 34, 3, tip => createBerry(tip, 8, FRUIT.blue)),
    ...createForks([54, -1], 160, 24, 2, createPad),
    createStalk(vine, STALKS.woody, 7, 5)
  ])
}

export const VIRGINIA_CREEPER_DRAWINGS = {
  virginiaCreeperLeaf: () =>
    createDrawing([createPetiole(COLORS.stalk, 78), ...createPalmateLeaflets()]),
  virginiaCreeperVine: drawVine
}
