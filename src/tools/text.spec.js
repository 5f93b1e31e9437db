import { countCharacters } from './text'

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
