import { getCompassPoint, normalizeSignedDegrees } from './angles'

test.each([
  [0, 'north'],
  [22, 'north'],
  [23, 'northeast'],
  [180, 'south'],
  [338, 'north'],
  [-90, 'west'],
  [495, 'southeast']
])('%i degrees is %s', (degrees, expectedPoint) => {
  expect(getCompassPoint(degrees)).toBe(expectedPoint)
})

test.each([
  [190, -170],
  [-190, 170],
  [180, -180],
  [-81.234567, -81.234567]
])('the signed form of %d degrees is %d', (degrees, expectedDegrees) => {
  expect(normalizeSignedDegrees(degrees)).toBe(expectedDegrees)
})
