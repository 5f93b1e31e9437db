import { GINSENG_FROM_ABOVE_DRAWINGS } from './ginsengFromAbove'

const DRAW_FUNCTIONS = {
  ...GINSENG_FROM_ABOVE_DRAWINGS
}

export const DRAWING_NAMES = Object.keys(DRAW_FUNCTIONS)

const drawingCache = new Map()

/** Returns `{ viewBox, aspectRatio, shapes, callouts }` for `name`, computed on first use. */
export function getDrawing(name) {
  if (!DRAWING_NAMES.includes(name)) throw new Error(`Unknown drawing name: ${name}`)
  if (!drawingCache.has(name)) drawingCache.set(name, DRAW_FUNCTIONS[name]())
  return drawingCache.get(name)
}
