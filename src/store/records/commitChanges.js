import { InvalidRecordError } from '../../storage'
import { StoreError } from '../errors'
import { selectIsReadOnly, selectSettingsStatus } from '../runtime'
import { planSave, requireRecord } from './changeSets'
import { getReleasedFileNames, removeFiles } from './privateFiles'
import { changesCommitted } from './recordActions'

export function assertWritable(state) {
  if (selectSettingsStatus(state) !== 'ready') {
    throw new StoreError('write-failed', 'Storage is not open')
  }
  if (selectIsReadOnly(state)) {
    throw new StoreError('read-only', 'The stored schema version is not supported for writing')
  }
}

/** Runs `write(state)` after every earlier write, and converts a failure to a StoreError. */
export const runWrite =
  write =>
  (_dispatch, getState, { repository }) =>
    repository.runExclusive(async () => {
      assertWritable(getState())
      try {
        return await write(getState())
      } catch (cause) {
        if (cause instanceof StoreError) throw cause
        const code = cause instanceof InvalidRecordError ? 'invalid-input' : 'write-failed'
        throw new StoreError(code, cause.message, { cause })
      }
    })

/**
 * Writes the change set that `planChanges(state)` returns, applies it to the store, and then removes
 * the files that it released. Resolves to the change set. On failure nothing has changed.
 */
export const commitChanges =
  planChanges =>
  async (dispatch, _getState, { repository, services }) => {
    const { changes, releasedFileNames } = await dispatch(
      runWrite(async state => {
        const changes = await planChanges(state)
        await repository.writeChanges(changes)
        dispatch(changesCommitted(changes))
        return { changes, releasedFileNames: getReleasedFileNames(state, changes) }
      })
    )
    await removeFiles(services.files, releasedFileNames)
    return changes
  }

/** Commits `fields` to an existing record, and resolves to the updated record. */
export const updateRecord = (table, id, fields) => async dispatch => {
  const changes = await dispatch(
    commitChanges(state => planSave(table, { ...requireRecord(state, table, id), ...fields }))
  )
  return changes[table][id]
}
