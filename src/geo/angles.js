const COMPASS_POINTS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest'
]

export const toRadians = degrees => (degrees * Math.PI) / 180

export const toDegrees = radians => (radians * 180) / Math.PI

/** Maps an angle to [0, 360). */
export const normalizeDegrees = degrees => ((degrees % 360) + 360) % 360

/** Maps an angle to [-180, 180). An angle already in that range is returned without rounding. */
export const normalizeSignedDegrees = degrees => degrees - 360 * Math.floor((degrees + 180) / 360)

/** Returns the nearest of the eight compass points. */
export function getCompassPoint(degrees) {
  return COMPASS_POINTS[Math.round(normalizeDegrees(degrees) / 45) % COMPASS_POINTS.length]
}
