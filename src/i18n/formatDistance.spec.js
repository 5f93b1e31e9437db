import { formatDistance } from './formatDistance'

test.each([
  [0, 'metric', '0 m'],
  [999.4, 'metric', '999 m'],
  [999.5, 'metric', '1.0 km'],
  [123_456, 'metric', '123 km'],
  [50, 'imperial', '164 ft'],
  [304.8, 'imperial', '0.2 mi'],
  [16_093.44, 'imperial', '10.0 mi']
])('%d m in %s units is "%s"', (distanceM, units, expected) => {
  expect(formatDistance(distanceM, units)).toBe(expected)
})
