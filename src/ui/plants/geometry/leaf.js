import { createBlade } from './blade'
import { movePoint, ORIGIN } from './points'
import { createStalk, transformShapes } from './shapes'

/** Creates a blade on a petiolule of `stalkLength` that leaves `position` at `angle`. */
export function createLeaflet(
  form,
  colors,
  { length, angle = 0, position = ORIGIN, stalkLength = 0, bend = angle / 1400, seed = angle }
) {
  const bladeBase = movePoint(position, angle, stalkLength)
  const blade = transformShapes(createBlade(form, { length, colors: colors.blade, bend, seed }), {
    position: bladeBase,
    angle
  })
  if (stalkLength === 0) return blade

  const stalkEnd = movePoint(bladeBase, angle, length * 0.03)
  return [createStalk([position, stalkEnd], colors.stalk, 2.4, 2), ...blade]
}

/** Creates the leaflets of a compound leaf. A leaflet's own `form` overrides the shared one. */
export function createLeaflets(form, colors, leaflets) {
  return leaflets.flatMap(leaflet => createLeaflet(leaflet.form ?? form, colors, leaflet))
}

/** Returns `leaflet` and its mirror image across the leaf's axis. */
export function pairLeaflet(leaflet) {
  return [{ ...leaflet, angle: -leaflet.angle }, leaflet]
}

/** Creates a petiole that hangs `length` units down from the origin. */
export function createPetiole(colors, length, width = 3.6) {
  return createStalk([[length * 0.04, length], [length * 0.008, length / 2], ORIGIN], colors, width)
}
