import { formatDistance } from './formatDistance'

test.each([
  [0, 'metric', '0\u00a0m'],
  [999.4, 'metric', '999\u00a0m'],
  [999.5, 'metric', '1.0\u00a0km'],
  [123_456, 'metric', '123\u00a0km'],
  [50, 'imperial', '164\u00a0ft'],
  [304.8, 'imperial', '0.2\u00a0mi'],
  [16_093.44, 'imperial', '10.0\u00a0mi']
])('%d m in %s units is "%s"', (distanceM, units, expected) => {
  expect(formatDistance(distanceM, units)).toBe(expected)
})
