// A shape is { polylines, isClosed, fill, stroke, strokeWidth, bladeLength? }. strokeWidth is in
// view box units and no transform changes it, so that every drawing has the same line weight.
import {
  createLocator,
  createRange,
  getAngle,
  interpolateNumber,
  movePoint,
  ORIGIN,
  sampleSpline,
  toRadians
} from './points'

export const LINE_WIDTHS = { hair: 0.4, vein: 0.5, outline: 0.7, midrib: 0.9 }

export function createPolygons(polylines, fill, stroke = 'none') {
  return { polylines, isClosed: true, fill, stroke, strokeWidth: LINE_WIDTHS.outline }
}

export function createLines(polylines, stroke, strokeWidth = LINE_WIDTHS.vein) {
  return { polylines, isClosed: false, fill: 'none', stroke, strokeWidth }
}

export function sampleEllipse([x, y], radiusX, radiusY = radiusX, pointCount = 20) {
  return createRange(pointCount).map(index => {
    const radians = toRadians((360 * index) / pointCount)
    return [x + Math.cos(radians) * radiusX, y + Math.sin(radians) * radiusY]
  })
}

/** Returns the outline of a tube along `centerline`; `getWidth` takes a fraction of its length. */
export function sampleTube(centerline, getWidth, segmentCount = centerline.length - 1) {
  const locatePoint = createLocator(centerline)
  const sampleEdge = normalOffset =>
    createRange(segmentCount + 1).map(index => {
      const fraction = index / segmentCount
      const angle = getAngle(
        locatePoint(Math.max(fraction - 0.02, 0)).point,
        locatePoint(fraction + 0.02).point
      )
      return movePoint(locatePoint(fraction).point, angle + normalOffset, getWidth(fraction) / 2)
    })
  return [...sampleEdge(-90), ...sampleEdge(90).reverse()]
}

/** Creates a stalk through `controlPoints` that tapers from `startWidth` to `endWidth`. */
export function createStalk(controlPoints, colors, startWidth, endWidth = startWidth * 0.75) {
  const centerline = controlPoints.length > 2 ? sampleSpline(controlPoints) : controlPoints
  const outline = sampleTube(centerline, t => interpolateNumber(startWidth, endWidth, t))
  return {
    ...createPolygons([outline], colors.fill, colors.outline),
    strokeWidth: LINE_WIDTHS.hair
  }
}

export function mapPoints(shapes, mapPoint) {
  return shapes.map(shape => ({
    ...shape,
    polylines: shape.polylines.map(points => points.map(mapPoint))
  }))
}

/** Scales `shapes`, rotates them by `angle`, compresses y by `foreshortening`, then translates. */
export function transformShapes(
  shapes,
  { position = ORIGIN, angle = 0, scale = 1, foreshortening = 1 }
) {
  const cosine = Math.cos(toRadians(angle)) * scale
  const sine = Math.sin(toRadians(angle)) * scale
  const scaledShapes = shapes.map(shape =>
    shape.bladeLength ? { ...shape, bladeLength: shape.bladeLength * scale } : shape
  )
  return mapPoints(scaledShapes, ([x, y]) => [
    position[0] + x * cosine - y * sine,
    position[1] + (x * sine + y * cosine) * foreshortening
  ])
}
