import { normalizeSignedDegrees } from './angles'

/**
 * Returns the mean of a non-empty array of points. Longitudes are averaged as offsets from the
 * first point, which keeps the result correct across the antimeridian.
 */
export function getCentroid(points) {
  const referenceLon = points[0].lon
  let latSum = 0
  let lonOffsetSum = 0
  for (const { lat, lon } of points) {
    latSum += lat
    lonOffsetSum += normalizeSignedDegrees(lon - referenceLon)
  }
  return {
    lat: latSum / points.length,
    lon: normalizeSignedDegrees(referenceLon + lonOffsetSum / points.length)
  }
}
