import uuid from 'react-native-uuid'

import { decodeRecord, SCHEMA_VERSION_KEY, SETTINGS_KEY } from './encoding'
import { getSchemaVersion, runMigrations } from './migrations'

async function readValue(storage, key) {
  return (await storage.getMany([key]))[key]
}

/**
 * Migrates older data and reads the settings. `deferredEntries` must be part of the next write;
 * deferring them lets a full disk still open.
 */
export async function openStorage(storage, migrations) {
  const deferredEntries = {}
  const currentVersion = getSchemaVersion(migrations)
  const versionValue = await readValue(storage, SCHEMA_VERSION_KEY)
  const storedVersion = Number(versionValue ?? currentVersion)
  const isKnownVersion =
    Number.isInteger(storedVersion) && storedVersion >= 1 && storedVersion <= currentVersion

  if (versionValue === null) deferredEntries[SCHEMA_VERSION_KEY] = String(currentVersion)
  if (isKnownVersion && storedVersion < currentVersion) {
    await runMigrations(storage, storedVersion, migrations)
  }

  const settingsValue = await readValue(storage, SETTINGS_KEY)
  const settings = decodeRecord('settings', settingsValue)
  const hasUnreadableSettings = settingsValue !== null && settings === null
  // Settings have a fixed key, so their bytes are copied before a write can replace them.
  if (hasUnreadableSettings) deferredEntries[`unreadableSettings/${uuid.v4()}`] = settingsValue

  return { settings, hasUnreadableSettings, isReadOnly: !isKnownVersion, deferredEntries }
}
