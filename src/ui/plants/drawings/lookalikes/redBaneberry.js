import { createDrawing } from '../../geometry/drawing'
import { createBerry } from '../../geometry/fruit'
import { createLeaflets, createPetiole, pairLeaflet } from '../../geometry/leaf'
import { createRange, getNoise, movePoint, ORIGIN } from '../../geometry/points'
import { createPolygons, createStalk, sampleEllipse, transformShapes } from '../../geometry/shapes'
import { COLORS, FOLIAGE, FRUIT } from '../../palette'

const LEAF_COLORS = FOLIAGE.deep

const SIDE_FORM = {
  // prettier-ignore
  profile: [[0.55, 0.08], [0.98, 0.3], [0.86, 0.54], [0.44, 0.78]],
  width: 0.54,
  teeth: { count: 6, depth: 0.085, start: 0.24, end: 0.9, variation: 0.45 },
  veins: { count: 5, sweep: 0.26 }
}

// The end leaflet has three lobes.
const END_FORM = {
  // prettier-ignore
  profile: [
    [0.44, 0.08], [0.86, 0.3], [1.04, 0.64], [1.04, 0.64], [0.52, 0.55], [0.52, 0.55], [0.34, 0.78]
  ],
  width: 0.76,
  teeth: { count: 11, depth: 0.05, start: 0.18, end: 0.93, variation: 0.45 },
  veins: { count: 4, sweep: 0.26, reach: 0.8 }
}

function drawLeaf() {
  const leaflets = createLeaflets(SIDE_FORM, LEAF_COLORS, [
    ...pairLeaflet({ angle: 70, length: 56, stalkLength: 3 }),
    { form: END_FORM, length: 66, stalkLength: 20 }
  ])
  const divisions = [-76, 76, 0].flatMap(angle => {
    const position = movePoint(ORIGIN, angle, angle === 0 ? 84 : 58)
    return [
      createStalk([ORIGIN, position], LEAF_COLORS.stalk, 3.4),
      ...transformShapes(leaflets, { position, angle: angle * 1.1 })
    ]
  })
  return createDrawing([createPetiole(LEAF_COLORS.stalk, 84, 4.6), ...divisions])
}

function drawFruit() {
  const berryCount = 13
  const berries = createRange(berryCount).flatMap(index => {
    const isTerminal = index === berryCount - 1
    const node = [0, -index * 9]
    const side = index % 2 === 0 ? 1 : -1
    const angle = isTerminal ? 0 : side * (96 - index * 3.4)
    const center = movePoint(node, angle, 34 - index * 0.7 + 7 * getNoise(index + 2))
    return [
      createStalk([node, center], LEAF_COLORS.stalk, 1.6),
      ...createBerry(center, 9, FRUIT.red),
      createPolygons([sampleEllipse(movePoint(center, angle + 20, 5.4), 1.8)], COLORS.berryDot)
    ]
  })
  // prettier-ignore
  const stalk = [[3, 66], [0, 10], [0, -110]]
  return createDrawing([...berries, createStalk(stalk, LEAF_COLORS.stalk, 4.4, 2.4)])
}

export const RED_BANEBERRY_DRAWINGS = { redBaneberryLeaf: drawLeaf, redBaneberryFruit: drawFruit }
