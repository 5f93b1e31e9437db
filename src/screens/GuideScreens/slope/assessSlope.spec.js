import { assessSlope } from './assessSlope'

test.each([
  [45, 18, 'favorable'],
  [340, 10, 'favorable'],
  [110, 25, 'favorable'],
  [45, 9, 'gentle'],
  [45, 26, 'steep'],
  [115, 18, 'otherAspect'],
  [335, 18, 'otherAspect'],
  [45, 2, 'level'],
  [45, 151, 'notFlat'],
  [45, Infinity, 'notFlat']
])('an aspect of %d° with a grade of %d percent is %s', (aspectDegrees, gradePercent, expected) => {
  expect(assessSlope({ aspectDegrees, gradePercent })).toBe(expected)
})

test('a grade that is displayed as 25 percent is favorable', () => {
  expect(assessSlope({ aspectDegrees: 45, gradePercent: 25.4 })).toBe('favorable')
})
