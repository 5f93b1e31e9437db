import { formatLengthRange } from './formatLengthRange'

test.each([
  [[0.2, 0.6], 'metric', '20 to 60\u00a0cm'],
  [[0.02, 0.025], 'metric', '2 to 2.5\u00a0cm'],
  [[0.5, 1.5], 'metric', '0.5 to 1.5\u00a0m'],
  [[0.2, 0.6], 'imperial', '8 to 24\u00a0in'],
  [[0.02, 0.025], 'imperial', '¾ to 1\u00a0in'],
  [[0.5, 1.5], 'imperial', '1½ to 5\u00a0ft']
])('formats %j meters in %s units as %s', (rangeM, units, expected) => {
  expect(formatLengthRange(rangeM, units)).toBe(expected)
})
