import { DEFAULT_POSITION as ORIGIN } from '../../test/support/createFakeServices'
import { offsetPosition } from '../../test/support/positions'
import { findNearest, getBearingDegrees, getDistanceM, isWithinArrivalRadius } from './distance'

const METERS_PER_DEGREE = (2 * Math.PI * 6371008.8) / 360

test.each([
  ['along a meridian', { lat: 37, lon: -81 }, { lat: 38, lon: -81 }, 1],
  ['across the antimeridian', { lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 }, 1],
  ['over a pole', { lat: 60, lon: 0 }, { lat: 60, lon: 180 }, 60],
  ['between antipodes', { lat: 30, lon: 10 }, { lat: -30, lon: -170 }, 180]
])('measures the distance %s', (_, a, b, arcDegrees) => {
  expect(getDistanceM(a, b)).toBeCloseTo(arcDegrees * METERS_PER_DEGREE, 0)
})

test.each([
  [100, 0, 0],
  [100, 100, 45],
  [-100, 0, 180],
  [0, -100, 270]
])('a point %i m north and %i m east bears %i degrees', (northM, eastM, expectedDegrees) => {
  const target = offsetPosition(ORIGIN, northM, eastM)
  expect(getBearingDegrees(ORIGIN, target)).toBeCloseTo(expectedDegrees, 1)
})

test('the bearing across the antimeridian takes the shorter arc', () => {
  expect(getBearingDegrees({ lat: 0, lon: 179.9 }, { lat: 0, lon: -179.9 })).toBeCloseTo(90)
})

test.each([
  [9, 5, true],
  [11, 5, false],
  [24, 80, true],
  [26, 80, false]
])('at %i m with two accuracies of %i m, arrival is %s', (distanceM, accuracyM, isExpected) => {
  const spot = { ...ORIGIN, accuracyM }
  expect(isWithinArrivalRadius(offsetPosition(spot, distanceM), spot)).toBe(isExpected)
})

test('findNearest returns the nearest item within the radius', () => {
  const items = [40, -10, 30].map(northM => offsetPosition(ORIGIN, northM))
  expect(findNearest(items, ORIGIN, 50)).toBe(items[1])
})

test('findNearest returns null when every item is outside the radius', () => {
  const items = [offsetPosition(ORIGIN, 51), offsetPosition(ORIGIN, 0, 51)]
  expect(findNearest(items, ORIGIN, 50)).toBeNull()
})
