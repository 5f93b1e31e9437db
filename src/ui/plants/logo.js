import { createMatureLeaflets, createWhorl } from './drawings/ginsengParts'
import { createDrawing } from './geometry/drawing'
import { createBerry } from './geometry/fruit'
import { createRange, movePoint, ORIGIN } from './geometry/points'
import { FOLIAGE, FRUIT } from './palette'

/**
 * Returns `{ viewBox, shapes }` for the logo: three prongs and their berries from above, colored
 * for the header's dark green. Each shape holds the attributes of one SVG path.
 */
export function getLogoShapes() {
  const colors = FOLIAGE.logo
  const whorl = createWhorl(createMatureLeaflets(colors), colors.stalk, {
    prongCount: 3,
    petioleLength: 72
  })
  const berryCenters = [...createRange(6).map(index => movePoint(ORIGIN, index * 60, 16)), ORIGIN]
  const berries = berryCenters.flatMap(center => createBerry(center, 9.5, FRUIT.red))
  const { viewBox, shapes } = createDrawing([...whorl, ...berries])
  return { viewBox, shapes }
}
