import { normalizeDegrees, toDegrees, toRadians } from './angles'

export const EARTH_RADIUS_M = 6371008.8
const MAX_ARRIVAL_RADIUS_M = 25

/** Returns the haversine distance between two `{ lat, lon }` points. */
export function getDistanceM(a, b) {
  const haversine =
    Math.sin(toRadians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(toRadians(a.lat)) *
      Math.cos(toRadians(b.lat)) *
      Math.sin(toRadians(b.lon - a.lon) / 2) ** 2
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)))
}

/** Returns the initial great-circle bearing in [0, 360), clockwise from true north. */
export function getBearingDegrees(from, to) {
  const fromLat = toRadians(from.lat)
  const toLat = toRadians(to.lat)
  const lonDelta = toRadians(to.lon - from.lon)
  const east = Math.sin(lonDelta) * Math.cos(toLat)
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta)
  return normalizeDegrees(toDegrees(Math.atan2(east, north)))
}

/** True when the distance is within the sum of both accuracies, capped at 25 m. */
export function isWithinArrivalRadius(fix, spot) {
  return getDistanceM(fix, spot) <= Math.min(fix.accuracyM + spot.accuracyM, MAX_ARRIVAL_RADIUS_M)
}

/**
 * Returns the item nearest to `origin` within `radiusM`, or null. For a single query this scan is
 * cheaper than building a spatial index.
 */
export function findNearest(items, origin, radiusM, getPoint = item => item) {
  const maxLatDelta = toDegrees(radiusM / EARTH_RADIUS_M)
  let nearestItem = null
  let nearestDistanceM = Infinity
  for (const item of items) {
    const point = getPoint(item)
    if (Math.abs(point.lat - origin.lat) > maxLatDelta) continue
    const distanceM = getDistanceM(origin, point)
    if (distanceM <= radiusM && distanceM < nearestDistanceM) {
      nearestItem = item
      nearestDistanceM = distanceM
    }
  }
  return nearestItem
}
