import { normalizeSignedDegrees } from '../../src/geo'
import { DEFAULT_POSITION } from './fakes/sensors'

const METERS_PER_DEGREE = 111195.08

/** Returns a seeded generator of numbers in [0, 1): a 32-bit linear congruential generator. */
export function createRandom(seed) {
  let state = seed
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0
    return state / 2 ** 32
  }
}

/** Returns `origin` moved by the given distances. */
export function offsetPosition(origin, northM, eastM = 0) {
  const metersPerLonDegree = METERS_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180)
  return {
    ...origin,
    lat: origin.lat + northM / METERS_PER_DEGREE,
    lon: normalizeSignedDegrees(origin.lon + eastM / metersPerLonDegree)
  }
}

/** Returns `count` positions spread uniformly over a square around DEFAULT_POSITION. */
export function createRandomPositions(count, sideM, random) {
  return Array.from({ length: count }, () =>
    offsetPosition(DEFAULT_POSITION, (random() - 0.5) * sideM, (random() - 0.5) * sideM)
  )
}
