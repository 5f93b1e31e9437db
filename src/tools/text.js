import { countGraphemes } from 'unicode-segmenter/grapheme'

/** Counts grapheme clusters, so an emoji or a letter with combining accents counts as one. */
export function countCharacters(text) {
  return countGraphemes(text)
}
