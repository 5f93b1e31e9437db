import { createBerryCluster, createFlower, createUmbel } from '../geometry/fruit'
import { interpolatePoint, ORIGIN } from '../geometry/points'
import { createStalk, transformShapes } from '../geometry/shapes'
import { FOLIAGE, FRUIT } from '../palette'
import { createMatureLeaflets } from './ginsengParts'

// Each prong's leaflets join at `offset` from the whorl. Farther prongs come first.
const PRONGS_BY_COUNT = {
  1: [{ offset: [2, -14], angle: 8 }],
  2: [
    { offset: [-58, -40], angle: -78 },
    { offset: [58, -44], angle: 74 }
  ],
  3: [
    { offset: [30, -112], angle: 14, scale: 0.92 },
    { offset: [-98, -38], angle: -92 },
    { offset: [104, -24], angle: 104 }
  ],
  4: [
    { offset: [-66, -122], angle: -36, scale: 0.92 },
    { offset: [70, -126], angle: 38, scale: 0.92 },
    { offset: [-106, -16], angle: -114 },
    { offset: [108, -14], angle: 116 }
  ]
}

const FORESHORTENING = 0.74

export const createBerryHead = (colors, count) => center =>
  createBerryCluster(center, { count, radius: 6, colors })

export const createFlowerHead = center =>
  createUmbel(center, {
    count: 14,
    radius: 20,
    stalkColors: FOLIAGE.ginseng.stalk,
    createTip: tip => createFlower(tip, 4.6, FRUIT.flower)
  })

/**
 * Creates a ginseng plant seen obliquely, rising from the origin to a whorl `height` units up.
 * `createHead(center)` returns the flowers or berries on the central stalk.
 */
export function createStandingPlant({
  prongCount = 3,
  height = 150,
  colors = FOLIAGE.ginseng,
  leaflets = createMatureLeaflets(colors),
  leafScale = 1,
  createHead
}) {
  const whorl = [0, -height]
  const offsetFromWhorl = ([x, y]) => [x * leafScale, y * leafScale - height]
  const stemWidth = 3 + prongCount

  const prongs = PRONGS_BY_COUNT[prongCount].flatMap(({ offset, angle, scale = 1 }) => {
    const position = offsetFromWhorl(offset)
    const [x, y] = interpolatePoint(whorl, position, 0.45)
    return [
      createStalk([whorl, [x, y - Math.abs(x) * 0.14], position], colors.stalk, stemWidth * 0.75),
      ...transformShapes(leaflets, {
        position,
        angle,
        scale: scale * leafScale,
        foreshortening: FORESHORTENING
      })
    ]
  })
  const headCenter = offsetFromWhorl(prongCount === 3 ? [-16, -62] : [0, -58])
  const head = createHead
    ? [createStalk([whorl, headCenter], colors.stalk, 3.2), ...createHead(headCenter)]
    : []
  const stem = createStalk(
    [ORIGIN, [3, -height / 2], [0, -height - 2]],
    colors.stalk,
    stemWidth + 1
  )
  return [...prongs, ...head, stem]
}
