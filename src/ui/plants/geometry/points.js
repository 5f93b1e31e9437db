// A point is [x, y] with y pointing down. An angle is in degrees, clockwise from up.

export const ORIGIN = [0, 0]

export const toRadians = degrees => (degrees * Math.PI) / 180

export const createRange = count => Array.from({ length: count }, (_, index) => index)

export const interpolateNumber = (start, end, fraction) => start + (end - start) * fraction

export const interpolatePoint = (start, end, fraction) =>
  start.map((value, axis) => interpolateNumber(value, end[axis], fraction))

export const getDistance = (start, end) => Math.hypot(end[0] - start[0], end[1] - start[1])

export const getAngle = (start, end) =>
  (Math.atan2(end[0] - start[0], start[1] - end[1]) * 180) / Math.PI

export function movePoint([x, y], angle, distance) {
  return [x + Math.sin(toRadians(angle)) * distance, y - Math.cos(toRadians(angle)) * distance]
}

/** Returns a repeatable pseudo-random value from -1 to 1 for `seed`. */
export function getNoise(seed) {
  const value = Math.sin(seed * 12.9898 + 4.1414) * 43758.5453
  return (value - Math.floor(value)) * 2 - 1
}

/** Samples the Catmull-Rom spline through `controlPoints`. A repeated point makes a corner. */
export function sampleSpline(controlPoints, samplesPerSegment = 6) {
  const lastIndex = controlPoints.length - 1
  const getControlPoint = index => controlPoints[Math.min(Math.max(index, 0), lastIndex)]

  const samples = createRange(lastIndex).flatMap(segmentIndex => {
    const [a, b, c, d] = [-1, 0, 1, 2].map(offset => getControlPoint(segmentIndex + offset))
    if (getDistance(b, c) === 0) return []
    return createRange(samplesPerSegment).map(sampleIndex => {
      const t = sampleIndex / samplesPerSegment
      return [0, 1].map(
        axis =>
          b[axis] +
          0.5 * t * (c[axis] - a[axis]) +
          0.5 * t ** 2 * (2 * a[axis] - 5 * b[axis] + 4 * c[axis] - d[axis]) +
          0.5 * t ** 3 * (3 * (b[axis] - c[axis]) + d[axis] - a[axis])
      )
    })
  })
  return [...samples, controlPoints[lastIndex]]
}

/** Returns a function from a fraction of the polyline's length to its `{ point, angle }`. */
export function createLocator(points) {
  const distances = [0]
  points.slice(1).forEach((point, index) => {
    distances.push(distances[index] + getDistance(points[index], point))
  })

  return fraction => {
    const distance = Math.min(fraction, 1) * distances[distances.length - 1]
    const endIndex = distances.findIndex((value, index) => index > 0 && value >= distance)
    const [start, end] = [points[endIndex - 1], points[endIndex]]
    const segmentFraction = (distance - distances[endIndex - 1]) / getDistance(start, end)
    return { point: interpolatePoint(start, end, segmentFraction), angle: getAngle(start, end) }
  }
}

/** Samples an arc from `start` to `end` that bulges clockwise by `bow` times its chord. */
export function sampleArc(start, end, bow, segmentCount = 6) {
  const normalAngle = getAngle(start, end) + 90
  const height = bow * getDistance(start, end)
  return createRange(segmentCount + 1).map(index => {
    const t = index / segmentCount
    return movePoint(interpolatePoint(start, end, t), normalAngle, 4 * t * (1 - t) * height)
  })
}
