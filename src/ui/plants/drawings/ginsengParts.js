import { createBerryCluster } from '../geometry/fruit'
import { createLeaflets, pairLeaflet } from '../geometry/leaf'
import { createRange, movePoint, ORIGIN } from '../geometry/points'
import { createStalk, transformShapes } from '../geometry/shapes'
import { FRUIT } from '../palette'

// Obovate, with a tapered base, an abruptly pointed tip and fine teeth.
export const GINSENG_FORM = {
  // prettier-ignore
  profile: [[0.3, 0.09], [0.7, 0.27], [0.97, 0.47], [0.97, 0.62], [0.68, 0.77], [0.2, 0.875]],
  width: 0.52,
  teeth: { count: 22, depth: 0.018, start: 0.12, end: 0.89 },
  veins: { count: 7 }
}

const BASAL_FORM = {
  // prettier-ignore
  profile: [[0.48, 0.1], [0.88, 0.3], [1, 0.5], [0.78, 0.72], [0.26, 0.88]],
  width: 0.6,
  teeth: { count: 12, depth: 0.028, start: 0.14, end: 0.88 },
  veins: { count: 4 }
}

const MATURE_LEAFLETS = [
  ...pairLeaflet({ form: BASAL_FORM, angle: 118, length: 46, stalkLength: 4 }),
  ...pairLeaflet({ angle: 56, length: 90, stalkLength: 13 }),
  { angle: 0, length: 100, stalkLength: 18 }
]

const JUVENILE_LEAFLETS = [
  ...pairLeaflet({ angle: 78, length: 80, stalkLength: 6 }),
  { angle: 0, length: 92, stalkLength: 10 }
]

/** Creates the five leaflets of a mature prong, joined at the origin. */
export const createMatureLeaflets = colors => createLeaflets(GINSENG_FORM, colors, MATURE_LEAFLETS)

/** Creates the three leaflets of a seedling, joined at the origin. */
export const createJuvenileLeaflets = colors =>
  createLeaflets(GINSENG_FORM, colors, JUVENILE_LEAFLETS)

export const createRipeBerries = (center, radius, count = 12) =>
  createBerryCluster(center, { count, radius, colors: FRUIT.red })

/** Creates `prongCount` copies of `leaflets` on evenly spaced petioles, seen from above. */
export function createWhorl(leaflets, stalkColors, { prongCount, petioleLength, startAngle = 0 }) {
  return createRange(prongCount).flatMap(index => {
    const angle = startAngle + (360 * index) / prongCount
    const position = movePoint(ORIGIN, angle, petioleLength)
    return [
      createStalk([ORIGIN, position], stalkColors, 5.5),
      ...transformShapes(leaflets, { position, angle })
    ]
  })
}
