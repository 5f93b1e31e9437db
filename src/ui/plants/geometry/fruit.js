import { COLORS } from '../palette'
import { createRange, getNoise, movePoint } from './points'
import { createLines, createPolygons, LINE_WIDTHS, sampleEllipse } from './shapes'

const GOLDEN_ANGLE = 137.508

/** Creates a glossy berry whose width is `aspectRatio` times its height. */
export function createBerry([x, y], radius, colors, aspectRatio = 1) {
  const sampleDisc = (offsetX, offsetY, scale, pointCount) =>
    sampleEllipse(
      [x + offsetX * radius, y + offsetY * radius],
      radius * scale * aspectRatio,
      radius * scale,
      pointCount
    )
  return [
    createPolygons([sampleDisc(0, 0, 1)], colors.shade, colors.outline),
    createPolygons([sampleDisc(-0.1, -0.12, 0.78)], colors.fill),
    createPolygons([sampleDisc(-0.34, -0.38, 0.2, 10)], COLORS.highlight)
  ]
}

/** Returns `count` points packed in a disc around `center`, outermost first. */
function packDisc(center, count, spacing) {
  return createRange(count)
    .map(index => movePoint(center, index * GOLDEN_ANGLE, spacing * Math.sqrt(index + 0.3)))
    .reverse()
}

export function createBerryCluster(center, { count, radius, colors, aspectRatio = 1.12 }) {
  return packDisc(center, count, radius * 0.98).flatMap((point, index) =>
    createBerry(point, radius * (1 + 0.06 * getNoise(index)), colors, aspectRatio)
  )
}

export function createFlower(center, radius, colors) {
  const petals = createRange(5).map(index =>
    sampleEllipse(movePoint(center, index * 72, radius * 0.58), radius * 0.44, radius * 0.44, 8)
  )
  return [
    { ...createPolygons(petals, colors.fill, colors.outline), strokeWidth: LINE_WIDTHS.hair },
    createPolygons([sampleEllipse(center, radius * 0.34, radius * 0.34, 8)], colors.shade)
  ]
}

/** Creates rays from `center`, each ending in the shapes that `createTip(point)` returns. */
export function createUmbel(center, { count, radius, stalkColors, createTip }) {
  const tips = packDisc(movePoint(center, 0, radius * 0.25), count, radius / Math.sqrt(count))
  const rays = tips.map(tip => [center, tip])
  return [createLines(rays, stalkColors.fill, LINE_WIDTHS.midrib), ...tips.flatMap(createTip)]
}
