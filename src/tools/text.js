import { countGraphemes, graphemeSegments } from 'unicode-segmenter/grapheme'

/** Counts grapheme clusters, so an emoji or a letter with combining accents counts as one. */
export function countCharacters(text) {
  return countGraphemes(text)
}

/** Returns the first `limit` grapheme clusters of `text`. */
export function truncateText(text, limit) {
  let characterCount = 0
  for (const { index } of graphemeSegments(text)) {
    if (characterCount === limit) return text.slice(0, index)
    characterCount += 1
  }
  return text
}
