import { getDistance } from './points'

const DRAWING_WIDTH = 200
const PADDING = 3
const MIN_POINT_SPACING = 0.8

// The lines of a blade shorter than this are thinned, or its veins would hide its color.
const FULL_WEIGHT_BLADE_LENGTH = 90

const formatPoint = ([x, y]) => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`

/** Drops points too close to the previous one to be visible, which shortens the path data. */
function simplifyPolyline(points) {
  const keptPoints = [points[0]]
  for (const point of points.slice(1, -1)) {
    if (getDistance(keptPoints.at(-1), point) >= MIN_POINT_SPACING) keptPoints.push(point)
  }
  return [...keptPoints, points.at(-1)]
}

function getBounds(shapes) {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity }
  for (const [x, y] of shapes.flatMap(shape => shape.polylines.flat())) {
    bounds.left = Math.min(bounds.left, x)
    bounds.top = Math.min(bounds.top, y)
    bounds.right = Math.max(bounds.right, x)
    bounds.bottom = Math.max(bounds.bottom, y)
  }
  return bounds
}

/**
 * Fits `shapes` into a view box of `aspectRatio` (width over height) and serializes them as SVG
 * path attributes. `bounds` fixes the visible region, so that several drawings share a scale.
 * Each of `callouts` is `{ name, target, label }`: a label's position and the point it refers to.
 */
export function createDrawing(
  shapes,
  { aspectRatio = 1, bounds = getBounds(shapes), callouts = [] } = {}
) {
  const { left, top, right, bottom } = bounds
  const height = DRAWING_WIDTH / aspectRatio
  const scale = Math.min(
    (DRAWING_WIDTH - 2 * PADDING) / (right - left),
    (height - 2 * PADDING) / (bottom - top)
  )
  const fitPoint = ([x, y]) => [
    DRAWING_WIDTH / 2 + (x - (left + right) / 2) * scale,
    height / 2 + (y - (top + bottom) / 2) * scale
  ]
  const formatPolyline = (points, isClosed) =>
    `M${simplifyPolyline(points.map(fitPoint)).map(formatPoint).join('L')}${isClosed ? 'Z' : ''}`
  const getLineWeight = bladeLength =>
    bladeLength ? Math.min((bladeLength * scale) / FULL_WEIGHT_BLADE_LENGTH, 1) ** 0.6 : 1

  return {
    viewBox: `0 0 ${formatPoint([DRAWING_WIDTH, height])}`,
    aspectRatio,
    shapes: shapes.map(({ polylines, isClosed, fill, stroke, strokeWidth, bladeLength }) => ({
      d: polylines.map(points => formatPolyline(points, isClosed)).join(''),
      fill,
      stroke,
      strokeWidth: strokeWidth * getLineWeight(bladeLength)
    })),
    callouts: callouts.map(callout => ({
      ...callout,
      target: callout.target && fitPoint(callout.target),
      label: fitPoint(callout.label)
    }))
  }
}
