import { countCharacters } from '../tools/text'
import { StoreError } from './errors'

/** Maximum lengths in grapheme clusters. */
export const TEXT_LIMITS = {
  spotLabel: 60,
  spotNotes: 1000,
  clusterName: 40,
  findNote: 500,
  visitNote: 500
}

/** Returns `text` trimmed. Throws 'invalid-input' if it exceeds `TEXT_LIMITS[limitName]`. */
export function parseText(text, limitName) {
  const limit = TEXT_LIMITS[limitName]
  if (typeof text !== 'string' || countCharacters(text.trim()) > limit) {
    const message = `${limitName} must be a string of at most ${limit} characters`
    throw new StoreError('invalid-input', message)
  }
  return text.trim()
}

/** Returns the properties of `fields` that are not undefined. Throws on one not in `fieldNames`. */
export function parseFields(fields, fieldNames) {
  const entries = Object.entries(fields).filter(([, value]) => value !== undefined)
  for (const [name] of entries) {
    if (!fieldNames.includes(name)) {
      const message = `Field ${name} is not editable; expected one of ${fieldNames.join(', ')}`
      throw new StoreError('invalid-input', message)
    }
  }
  return Object.fromEntries(entries)
}
