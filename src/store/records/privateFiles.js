import pLimit from 'p-limit'

const FILE_FIELDS = {
  finds: ['localPhotoPath', 'localPreviewPath', 'localThumbPath'],
  uploads: ['strippedPath']
}
const REMOVAL_CONCURRENCY = 8

/** Returns the files that `log` references and no longer does after `changes`. */
export function getReleasedFileNames(log, changes) {
  return Object.entries(FILE_FIELDS).flatMap(([table, fields]) =>
    Object.entries(changes[table] ?? {}).flatMap(([id, record]) => {
      const retainedNames = fields.map(field => record?.[field])
      return fields
        .map(field => log[table][id]?.[field])
        .filter(name => name && !retainedNames.includes(name))
    })
  )
}

function getReferencedFileNames(log) {
  const names = new Set()
  for (const [table, fields] of Object.entries(FILE_FIELDS)) {
    for (const record of Object.values(log[table] ?? {})) {
      for (const field of fields) names.add(record[field])
    }
  }
  return names
}

/** Resolves to whether every file was removed. One that remains is an orphan for the next start. */
export async function removeFiles(files, names) {
  const results = await pLimit(REMOVAL_CONCURRENCY).map(names, name =>
    files.removeFile(name).then(
      () => true,
      () => false
    )
  )
  return results.every(Boolean)
}

/**
 * Removes the files that no record references and no capture is writing. The store must hold every
 * stored record. Resolves to whether it succeeded.
 */
export const removeOrphanFiles =
  () =>
  async (_dispatch, getState, { services, session }) => {
    const names = await services.files.listNames().catch(() => null)
    if (names === null) return false
    const referencedNames = getReferencedFileNames(getState())
    const isOrphan = name => !referencedNames.has(name) && !session.reservedFileNames.has(name)
    return removeFiles(services.files, names.filter(isOrphan))
  }

/**
 * Runs `task`, which writes the files `names` and resolves to the change set it committed. Orphan
 * cleanup skips the files meanwhile, and those that the change set does not reference are removed.
 */
export const withReservedFiles =
  (names, task) =>
  async (_dispatch, _getState, { services, session }) => {
    names.forEach(name => session.reservedFileNames.add(name))
    let committedNames = new Set()
    try {
      committedNames = getReferencedFileNames(await task())
    } finally {
      const unusedNames = names.filter(name => !committedNames.has(name))
      await removeFiles(services.files, unusedNames)
      names.forEach(name => session.reservedFileNames.delete(name))
    }
  }
