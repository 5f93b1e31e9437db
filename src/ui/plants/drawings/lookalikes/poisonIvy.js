import { createDrawing } from '../../geometry/drawing'
import { createBerry } from '../../geometry/fruit'
import { createLeaflets, createPetiole } from '../../geometry/leaf'
import { createRange, getNoise, movePoint } from '../../geometry/points'
import { createStalk, transformShapes } from '../../geometry/shapes'
import { FOLIAGE, FRUIT, STALKS } from '../../palette'

const COLORS = FOLIAGE.deepOnRed

// prettier-ignore
const SMOOTH_PROFILE = [[0.55, 0.07], [0.96, 0.26], [0.94, 0.48], [0.56, 0.72], [0.16, 0.9]]

// One notch on the outer edge of a side leaflet makes the "mitten" outline.
// prettier-ignore
const NOTCHED_PROFILE = [
  [0.66, 0.05], [1.14, 0.24], [1.2, 0.54], [1.2, 0.54], [0.8, 0.55], [0.8, 0.55], [0.54, 0.74],
  [0.16, 0.9]
]

const FORM = { profile: SMOOTH_PROFILE, width: 0.58, veins: { count: 6, reach: 0.82 } }

const createTrifoliateLeaflets = () =>
  createLeaflets(FORM, COLORS, [
    { form: { ...FORM, leftProfile: NOTCHED_PROFILE }, angle: -80, length: 84, stalkLength: 3 },
    {
      form: { ...FORM, profile: NOTCHED_PROFILE, leftProfile: SMOOTH_PROFILE },
      angle: 80,
      length: 84,
      stalkLength: 3
    },
    { length: 94, stalkLength: 36 }
  ])

function drawFruitingStem() {
  const createLeaf = (node, angle) => {
    const position = movePoint(node, angle, 52)
    return [
      createStalk([node, position], COLORS.stalk, 2.6),
      ...transformShapes(createTrifoliateLeaflets(), { position, angle, scale: 0.5 })
    ]
  }
  const clusterBase = [0, -20]
  const berries = createRange(11).flatMap(index => {
    const branchPoint = movePoint(clusterBase, 125, 18 + index * 5.5)
    const side = index % 2 === 0 ? 1 : -1
    const center = movePoint(branchPoint, 125 + side * 55, 17 + 6 * getNoise(index) - index * 0.7)
    return [
      createStalk([branchPoint, center], STALKS.straw, 1.4),
      ...createBerry(center, 6.4, FRUIT.ivory)
    ]
  })
  // prettier-ignore
  const stem = [[-4, 70], [1, 10], [-1, -40], [3, -84]]
  return createDrawing([
    ...createLeaf([0, -20], -70),
    ...createLeaf([2, -74], 48),
    createStalk([clusterBase, movePoint(clusterBase, 125, 74)], STALKS.straw, 2.4),
    ...berries,
    createStalk(stem, STALKS.woody, 8, 5)
  ])
}

export const POISON_IVY_DRAWINGS = {
  poisonIvyLeaf: () =>
    createDrawing([createPetiole(COLORS.stalk, 66), ...createTrifoliateLeaflets()]),
  poisonIvyStem: drawFruitingStem
}
