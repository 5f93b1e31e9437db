import { TABLE_NAMES } from './constants'
import { FIELD_CHECKERS } from './schema'

export const SCHEMA_VERSION_KEY = 'schemaVersion'
export const SETTINGS_KEY = 'settings'

/** The value of a removed record until its key is removed too. */
export const TOMBSTONE = 'null'

export class InvalidRecordError extends Error {
  name = 'InvalidRecordError'
}

const formatKey = (table, id) => `${table}/${id}`

/** Returns `{ table, id }`, or null for a key that belongs to no table. */
export function parseKey(key) {
  const separatorIndex = key.indexOf('/')
  const table = key.slice(0, separatorIndex)
  if (separatorIndex === -1 || !TABLE_NAMES.includes(table)) return null
  return { table, id: key.slice(separatorIndex + 1) }
}

/** Returns the record, or null if `value` is not JSON or violates the schema of `type`. */
export function decodeRecord(type, value) {
  try {
    const record = JSON.parse(value)
    return FIELD_CHECKERS[type](record) ? null : record
  } catch {
    return null
  }
}

function encodeRecord(type, record) {
  // The message omits the value, which could be a coordinate.
  const invalidField = FIELD_CHECKERS[type](record)
  if (invalidField) throw new InvalidRecordError(`Invalid value for ${type}.${invalidField}`)
  return JSON.stringify(record)
}

/**
 * Converts a change set, `{ [table]: { [id]: record or null }, settings }`, to storage entries.
 * Every property is optional, and null removes a record. Throws InvalidRecordError.
 */
export function encodeChanges(changes) {
  const entries = {}
  if (changes.settings) entries[SETTINGS_KEY] = encodeRecord('settings', changes.settings)
  for (const table of TABLE_NAMES) {
    for (const id of Object.keys(changes[table] ?? {})) {
      const record = changes[table][id]
      entries[formatKey(table, id)] = record === null ? TOMBSTONE : encodeRecord(table, record)
    }
  }
  return entries
}
