import { magvar } from 'magvar'

import { normalizeDegrees, toDegrees } from './angles'

// Every `quaternion` here rotates device axes (x right, y top, z out of the screen) to east,
// magnetic north and up.

/** Returns the World Magnetic Model's declination: positive where magnetic north lies east. */
export function getDeclinationDegrees({ lat, lon }, date) {
  return magvar(lat, lon, 0, new Date(date))
}

function getTrueAzimuthDegrees(east, north, declinationDegrees) {
  return normalizeDegrees(toDegrees(Math.atan2(east, north)) + declinationDegrees)
}

/**
 * Returns the true heading of a phone held in portrait. It is perpendicular to the device's x axis,
 * which does not move as the phone pitches from flat to upright.
 */
export function getHeadingDegrees({ x, y, z, w }, declinationDegrees) {
  const xAxisEast = 1 - 2 * (y * y + z * z)
  const xAxisNorth = 2 * (x * y + w * z)
  return getTrueAzimuthDegrees(-xAxisNorth, xAxisEast, declinationDegrees)
}

/** Returns the true downhill direction and the grade under a phone lying face up or face down. */
export function getSlope({ x, y, z, w }, declinationDegrees) {
  const zAxisUp = 1 - 2 * (x * x + y * y)
  const sign = zAxisUp < 0 ? -1 : 1
  // The horizontal component of the upward surface normal points downhill.
  const normalEast = sign * 2 * (x * z + w * y)
  const normalNorth = sign * 2 * (y * z - w * x)
  return {
    aspectDegrees: getTrueAzimuthDegrees(normalEast, normalNorth, declinationDegrees),
    gradePercent: (100 * Math.hypot(normalEast, normalNorth)) / Math.abs(zAxisUp)
  }
}
