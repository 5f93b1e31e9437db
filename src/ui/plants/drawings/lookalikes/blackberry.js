import { createDrawing } from '../../geometry/drawing'
import { createBerryCluster } from '../../geometry/fruit'
import { createLeaflets, pairLeaflet } from '../../geometry/leaf'
import { ORIGIN } from '../../geometry/points'
import { createStalk, transformShapes } from '../../geometry/shapes'
import { createPrickles } from '../../geometry/surface'
import { FOLIAGE, FRUIT, STALKS } from '../../palette'

const COLORS = FOLIAGE.deep

// Ovate: widest below the middle, with a rounded base.
const FORM = {
  // prettier-ignore
  profile: [[0.56, 0.04], [0.96, 0.22], [0.96, 0.44], [0.62, 0.68], [0.18, 0.88]],
  width: 0.56,
  teeth: { count: 20, depth: 0.026, start: 0.12, end: 0.92, variation: 0.5 },
  veins: { count: 9, sweep: 0.17 }
}

const createPricklyStalk = (points, colors, width, prickles) => [
  createPrickles(points, STALKS.crimson, prickles),
  createStalk(points, colors, width)
]

const createLeaf = () => [
  ...createPricklyStalk([[3, 82], ORIGIN], COLORS.stalk, 4, { count: 7, length: 9 }),
  createPrickles([ORIGIN, [0, -32]], STALKS.crimson, { count: 2, length: 6 }),
  ...createLeaflets(FORM, COLORS, [
    ...pairLeaflet({ angle: 122, length: 58, stalkLength: 5 }),
    ...pairLeaflet({ angle: 62, length: 78, stalkLength: 20 }),
    { length: 90, stalkLength: 34 }
  ])
]

function drawCane() {
  // prettier-ignore
  const [cane, fruitStalks] = [
    [[-70, 110], [-56, 30], [-14, -36], [50, -72], [112, -76]],
    [[[24, -60], [34, -30], [34, -4]], [[70, -75], [84, -52], [86, -30]]]
  ]
  const fruit = fruitStalks.flatMap((stalk, index) => {
    const [x, y] = stalk[2]
    const colors = index === 0 ? FRUIT.black : FRUIT.red
    return [
      createStalk(stalk, COLORS.stalk, 2.6),
      ...[26, 14].flatMap(drop =>
        createBerryCluster([x, y + drop], { count: 13, radius: 4.4, colors, aspectRatio: 1 })
      )
    ]
  })
  return createDrawing([
    ...transformShapes(createLeaf(), { position: [-68, -42], angle: -42, scale: 0.5 }),
    ...fruit,
    ...createPricklyStalk(cane, STALKS.reddish, 10, { count: 13, length: 16 })
  ])
}

export const BLACKBERRY_DRAWINGS = {
  blackberryLeaf: () => createDrawing(createLeaf()),
  blackberryCane: drawCane
}
