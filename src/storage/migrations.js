import { parseKey, SCHEMA_VERSION_KEY, SETTINGS_KEY, TOMBSTONE } from './encoding'

/**
 * `MIGRATIONS[n]` converts schema version n + 1 to n + 2. It maps a table name, or 'settings', to a
 * function from the old record to the new one. Append only; see docs/storage.md.
 */
export const MIGRATIONS = []

export const getSchemaVersion = migrations => migrations.length + 1

function migrateValue(type, value, migrations) {
  const converters = migrations.map(migration => migration[type]).filter(Boolean)
  if (converters.length === 0 || value === TOMBSTONE) return value
  try {
    const record = converters.reduce((current, convert) => convert(current), JSON.parse(value))
    return record ? JSON.stringify(record) : value
  } catch {
    // The record keeps its bytes, and loading reports it if it violates the current schema.
    return value
  }
}

/** Writes every converted record and the new schema version in one transaction. */
export async function runMigrations(storage, storedVersion, migrations) {
  const pendingMigrations = migrations.slice(storedVersion - 1)
  const storedEntries = await storage.getMany(await storage.getAllKeys())
  const entries = { [SCHEMA_VERSION_KEY]: String(getSchemaVersion(migrations)) }
  for (const [key, value] of Object.entries(storedEntries)) {
    const type = key === SETTINGS_KEY ? 'settings' : parseKey(key)?.table
    const migratedValue = migrateValue(type, value, pendingMigrations)
    if (migratedValue !== value) entries[key] = migratedValue
  }
  await storage.setMany(entries)
}
