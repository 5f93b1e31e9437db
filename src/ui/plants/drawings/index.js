import { FIGURE_DRAWINGS } from './figures'
import { GINSENG_ANATOMY_DRAWINGS } from './ginsengAnatomy'
import { GINSENG_FROM_ABOVE_DRAWINGS } from './ginsengFromAbove'
import { GINSENG_LIFE_CYCLE_DRAWINGS } from './ginsengLifeCycle'
import { LOOKALIKE_DRAWINGS } from './lookalikes'

const DRAW_FUNCTIONS = {
  ...GINSENG_FROM_ABOVE_DRAWINGS,
  ...GINSENG_ANATOMY_DRAWINGS,
  ...GINSENG_LIFE_CYCLE_DRAWINGS,
  ...FIGURE_DRAWINGS,
  ...LOOKALIKE_DRAWINGS
}

export const DRAWING_NAMES = Object.keys(DRAW_FUNCTIONS)

const drawingCache = new Map()

/** Returns `{ viewBox, aspectRatio, shapes, callouts }` for `name`, computed on first use. */
export function getDrawing(name) {
  if (!DRAWING_NAMES.includes(name)) throw new Error(`Unknown drawing name: ${name}`)
  if (!drawingCache.has(name)) drawingCache.set(name, DRAW_FUNCTIONS[name]())
  return drawingCache.get(name)
}
