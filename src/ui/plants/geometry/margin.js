import {
  createLocator,
  createRange,
  getNoise,
  interpolateNumber,
  movePoint,
  sampleSpline
} from './points'

/**
 * Samples the smooth right margin of a blade from its base at the origin to its tip. Each point of
 * `profile` is [fraction of the half width, fraction of the length].
 */
export function sampleMargin(profile, length, width) {
  const controlPoints = [[0, 0], ...profile, [0, 1]]
  return sampleSpline(controlPoints.map(([x, y]) => [(x * width) / 2, -y * length]))
}

/**
 * Cuts `count` forward-pointing teeth, `depth` units high, into `margin` between the fractions
 * `start` and `end` of its length. `variation` (0 to 1) makes their heights uneven.
 */
export function addTeeth(margin, { count, depth, start, end, variation = 0.25 }, seed) {
  const locatePoint = createLocator(margin)
  const getOffsetPoint = (fraction, offset) => {
    const { point, angle } = locatePoint(fraction)
    return movePoint(point, angle + 90, offset)
  }
  const sampleSmoothPart = (from, to) =>
    createRange(9).map(index => locatePoint(interpolateNumber(from, to, index / 8)).point)

  const pitch = (end - start) / count
  const teeth = createRange(count).flatMap(index => {
    const taper = 0.55 + 0.45 * Math.sin((Math.PI * (index + 0.5)) / count)
    const height = depth * taper * (1 + variation * getNoise(seed + index))
    const toothStart = start + index * pitch
    return [
      getOffsetPoint(toothStart + pitch * 0.45, height * 0.35),
      getOffsetPoint(toothStart + pitch * 0.92, height * 0.62),
      getOffsetPoint(toothStart + pitch, index === count - 1 ? 0 : -height * 0.38)
    ]
  })
  return [...sampleSmoothPart(0, start), ...teeth, ...sampleSmoothPart(end, 1)]
}
