import pLimit from 'p-limit'

import { encodeChanges, parseKey, SCHEMA_VERSION_KEY, TOMBSTONE } from './encoding'
import { createLogReader } from './logReader'
import { getSchemaVersion, MIGRATIONS } from './migrations'
import { openStorage } from './openStorage'

/**
 * The record repository over the `storage` service. Call `openDatabase` first, and make every write
 * inside `runExclusive`.
 *
 * Storage has no call that both writes and removes, so a removal is written as a tombstone in the
 * same transaction as the other changes. That makes every change set atomic.
 */
export function createRepository(storage, migrations = MIGRATIONS) {
  const runExclusive = pLimit(1)
  let isReadOnly = false
  let deferredEntries = {}
  let keysWrittenDuringLoad = null

  async function openDatabase() {
    const result = await openStorage(storage, migrations)
    isReadOnly = result.isReadOnly
    deferredEntries = result.deferredEntries
    return {
      settings: result.settings,
      hasUnreadableSettings: result.hasUnreadableSettings,
      isReadOnly
    }
  }

  async function removeTombstones(keys) {
    if (keys.length === 0 || isReadOnly) return
    // A tombstone that remains is skipped and removed by the next load.
    await storage.removeMany(keys).catch(() => {})
  }

  async function writeEntries(entries) {
    const keys = Object.keys(entries)
    if (keys.length === 0) return
    await storage.setMany(entries)
    deferredEntries = {}
    for (const key of keys) keysWrittenDuringLoad?.add(key)
    await removeTombstones(keys.filter(key => entries[key] === TOMBSTONE))
  }

  /** Writes a change set (see `encodeChanges`) atomically. */
  async function writeChanges(changes) {
    const entries = encodeChanges(changes)
    if (Object.keys(entries).length > 0)
      await writeEntries(Object.assign({}, deferredEntries, entries))
  }

  /** Adds a change set to the next write. */
  function deferChanges(changes) {
    Object.assign(deferredEntries, encodeChanges(changes))
  }

  /** Atomically removes everything, unreadable records included, and writes `settings`. */
  async function resetStorage(settings) {
    const entries = {}
    for (const key of await storage.getAllKeys()) entries[key] = TOMBSTONE
    entries[SCHEMA_VERSION_KEY] = String(getSchemaVersion(migrations))
    await writeEntries(Object.assign(entries, encodeChanges({ settings })))
  }

  /** Returns the id of every stored record of `table`, loaded or not. */
  async function listIds(table) {
    const parsedKeys = (await storage.getAllKeys()).map(parseKey)
    return parsedKeys.filter(parsedKey => parsedKey?.table === table).map(({ id }) => id)
  }

  /**
   * Reads the log without blocking writes. Then, inside `runExclusive`, reads again the keys that
   * were written meanwhile and awaits `onLoaded({ tables, unreadableCount })`.
   */
  async function loadLog(onLoaded) {
    const reader = createLogReader(storage)
    keysWrittenDuringLoad = new Set()
    try {
      await reader.readKeys(await storage.getAllKeys())
      await runExclusive(async () => {
        await reader.readKeys([...keysWrittenDuringLoad])
        await removeTombstones([...reader.tombstoneKeys])
        await onLoaded({ tables: reader.tables, unreadableCount: reader.unreadableKeys.size })
      })
    } finally {
      keysWrittenDuringLoad = null
    }
  }

  return { openDatabase, runExclusive, writeChanges, deferChanges, resetStorage, listIds, loadLog }
}
