import { TABLE_NAMES } from './constants'
import { decodeRecord, parseKey, TOMBSTONE } from './encoding'

const BATCH_SIZE = 1000

const yieldToEventLoop = () => new Promise(resolve => setTimeout(resolve, 0))

/** Accumulates records in `tables`. Reading a key again replaces its earlier result. */
export function createLogReader(storage) {
  const tables = Object.fromEntries(TABLE_NAMES.map(table => [table, {}]))
  const unreadableKeys = new Set()
  const tombstoneKeys = new Set()

  function addEntry(key, value) {
    const parsedKey = parseKey(key)
    if (!parsedKey) return
    const { table, id } = parsedKey
    const record = decodeRecord(table, value)
    if (record?.id === id) {
      tables[table][id] = Object.freeze(record)
      return
    }
    delete tables[table][id]
    unreadableKeys.delete(key)
    if (value === TOMBSTONE) tombstoneKeys.add(key)
    else if (value !== null) unreadableKeys.add(key)
  }

  async function readKeys(keys) {
    for (let start = 0; start < keys.length; start += BATCH_SIZE) {
      if (start > 0) await yieldToEventLoop()
      const batchKeys = keys.slice(start, start + BATCH_SIZE)
      const entries = await storage.getMany(batchKeys)
      for (const key of batchKeys) addEntry(key, entries[key])
    }
  }

  return { tables, unreadableKeys, tombstoneKeys, readKeys }
}
