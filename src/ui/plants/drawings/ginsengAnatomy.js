import { createDrawing } from '../geometry/drawing'
import { createBerry } from '../geometry/fruit'
import { createLitter, createSoil } from '../geometry/ground'
import { createLeaflet } from '../geometry/leaf'
import { createRange, movePoint, ORIGIN } from '../geometry/points'
import { createTaproot, getNeckHeight, getScarPosition } from '../geometry/root'
import { createStalk, transformShapes } from '../geometry/shapes'
import { FOLIAGE, FRUIT, STALKS } from '../palette'
import { GINSENG_FORM } from './ginsengParts'
import { createBerryHead, createStandingPlant } from './standingPlant'

const AGING_SCAR_COUNT = 4

const createFruitingPlant = height =>
  createStandingPlant({ height, createHead: createBerryHead(FRUIT.red, 13) })

const createStemBase = neckHeight =>
  createStalk(
    [
      [0.5, 3 - neckHeight],
      [5, -26 - neckHeight]
    ],
    STALKS.green,
    6,
    5.5
  )

function drawWholePlant() {
  const root = transformShapes(createTaproot(5), { position: [0, 54], scale: 0.82 })
  const shapes = [
    ...createSoil(215, 205),
    ...transformShapes(createFruitingPlant(150), { position: [0, 12] }),
    ...root,
    ...createLitter(-205, -20, 6, 36),
    ...createLitter(24, 205, 6, 36)
  ]
  return createDrawing(shapes, {
    aspectRatio: 0.8,
    bounds: { left: -222, top: -354, right: 222, bottom: 208 },
    callouts: [
      { name: 'leaflets', anchor: 'start', label: [132, -312], target: [92, -270] },
      { name: 'berries', anchor: 'end', label: [-84, -276], target: [-26, -210] },
      { name: 'prong', anchor: 'end', label: [-84, -84], target: [-40, -160] },
      { name: 'stalks', anchor: 'start', label: [140, -232], target: [112, -166] },
      { name: 'whorl', anchor: 'start', label: [58, -62], target: [1, -139] },
      { name: 'neck', anchor: 'start', label: [58, 40], target: [5, 33] },
      { name: 'taproot', anchor: 'end', label: [-66, 90], target: [-6, 90] }
    ]
  })
}

function drawNeck() {
  const neckHeight = getNeckHeight(AGING_SCAR_COUNT)
  const scarCallouts = createRange(AGING_SCAR_COUNT).map(index => {
    const [x, y] = getScarPosition(index)
    const anchor = x < 0 ? 'end' : 'start'
    return { name: `scar${index + 1}`, anchor, label: [x * 4.6, y], target: [x * 1.15, y] }
  })
  return createDrawing([createStemBase(neckHeight), ...createTaproot(AGING_SCAR_COUNT)], {
    aspectRatio: 1.3,
    bounds: { left: -62, top: -66, right: 62, bottom: 26 },
    callouts: [
      ...scarCallouts,
      { name: 'stem', anchor: 'start', label: [23, -55], target: [4, -55] },
      { name: 'bud', anchor: 'end', label: [-23, -45], target: [-6, -45] },
      { name: 'root', anchor: 'start', label: [27, 14], target: [9, 14] }
    ]
  })
}

// Every berry's stalk starts at the same point, the top of the central stalk.
function drawBerries() {
  const berryCenters = [
    ...createRange(9).map(index => movePoint(ORIGIN, -124 + index * 31, 40)),
    ...createRange(4).map(index => movePoint(ORIGIN, -75 + index * 50, 22))
  ]
  const whorl = [0, 84]
  // prettier-ignore
  const [stem, ...petioles] = [
    [[1, 112], whorl],
    [whorl, [-28, 69], [-62, 62]],
    [whorl, [30, 72], [62, 70]],
    [whorl, [18, 62], [38, 48]]
  ]
  return createDrawing([
    ...petioles.map(points => createStalk(points, STALKS.green, 4.4, 2)),
    createStalk([whorl, [-1, 44], ORIGIN], STALKS.green, 3.6),
    createStalk(stem, STALKS.green, 7, 6),
    ...berryCenters.map(center => createStalk([ORIGIN, center], STALKS.green, 2)),
    ...berryCenters.flatMap(center => createBerry(center, 10.5, FRUIT.red, 1.16))
  ])
}

export const GINSENG_ANATOMY_DRAWINGS = {
  wholePlant: drawWholePlant,
  neckScars: drawNeck,
  ginsengBerries: drawBerries,
  ginsengStem: () => createDrawing([...createFruitingPlant(170), ...createLitter(-90, 90, 5, 44)]),
  ginsengRoot: () => createDrawing([createStemBase(getNeckHeight(5)), ...createTaproot(5)]),
  ginsengLeaflet: () =>
    createDrawing(
      createLeaflet(GINSENG_FORM, FOLIAGE.ginseng, { length: 100, stalkLength: 18, angle: 30 })
    )
}
