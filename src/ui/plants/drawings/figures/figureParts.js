import { movePoint } from '../../geometry/points'
import { createLines, LINE_WIDTHS, transformShapes } from '../../geometry/shapes'
import { COLORS, FRUIT } from '../../palette'
import { createBerryHead, createStandingPlant } from '../standingPlant'

export const createFruitingPlant = placement =>
  transformShapes(createStandingPlant({ createHead: createBerryHead(FRUIT.red, 10) }), placement)

/** Creates a dimension line from `start` to `end`, with ticks along `tickAngle`. */
export function createDimensionLine(start, end, tickAngle) {
  const ticks = [start, end].map(point => [-5, 5].map(size => movePoint(point, tickAngle, size)))
  return createLines([[start, end], ...ticks], COLORS.guideLine, LINE_WIDTHS.outline)
}
