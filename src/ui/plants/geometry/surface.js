import { createLocator, createRange, getNoise, movePoint, sampleSpline } from './points'
import { createLines, createPolygons, LINE_WIDTHS } from './shapes'

/** Returns `count` `{ point, angle, side }` entries along a stalk, on alternating sides. */
function distributeAlongStalk(controlPoints, count) {
  const locatePoint = createLocator(sampleSpline(controlPoints))
  return createRange(count).map(index => ({
    ...locatePoint((index + 0.6 + 0.2 * getNoise(index)) / (count + 0.4)),
    side: index % 2 === 0 ? 1 : -1
  }))
}

/** Creates prickles that point back toward the first of `controlPoints`. */
export function createPrickles(controlPoints, colors, { count, length }) {
  const prickles = distributeAlongStalk(controlPoints, count).map(({ point, angle, side }) => [
    movePoint(point, angle, length * 0.5),
    movePoint(point, angle + side * 88, length * 0.62),
    movePoint(point, angle + side * 114, length),
    movePoint(point, angle + side * 124, length * 0.45),
    movePoint(point, angle + 180, length * 0.4)
  ])
  return createPolygons(prickles, colors.fill, colors.outline)
}

export function createHairs(controlPoints, color, { count, length }) {
  const hairs = distributeAlongStalk(controlPoints, count).map(({ point, angle, side }, index) => [
    point,
    movePoint(point, angle + side * (84 + 16 * getNoise(index)), length)
  ])
  return createLines(hairs, color, LINE_WIDTHS.vein)
}
