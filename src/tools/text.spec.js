import { countCharacters, truncateText } from './text'

const FAMILY = '👨‍👩‍👧‍👦'
const ACCENTED_E = 'e\u0301'

test.each([
  ['', 0],
  ['ridge', 5],
  [FAMILY, 1],
  ['🇺🇸🇨🇦', 2],
  [`caf${ACCENTED_E}`, 4]
])('counts "%s" as %i characters', (text, expectedCount) => {
  expect(countCharacters(text)).toBe(expectedCount)
})

test.each([
  [`a${FAMILY}b`, 2, `a${FAMILY}`],
  [`caf${ACCENTED_E}s`, 4, `caf${ACCENTED_E}`],
  ['ridge', 5, 'ridge'],
  ['ridge', 0, '']
])('truncates "%s" to %i whole characters', (text, limit, expectedText) => {
  expect(truncateText(text, limit)).toBe(expectedText)
})
