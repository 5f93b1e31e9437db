import { commitChanges } from '../../records'
import { selectAllUploads } from '../uploadsSlice'

/** Queues every failed item again with a full set of attempts. */
export const retryFailedUploads = () => async dispatch => {
  await dispatch(
    commitChanges(state => {
      const entries = selectAllUploads(state)
        .filter(item => item.state === 'failed')
        .map(item => [item.id, { ...item, state: 'queued', attempts: 0, lastError: null }])
      return { uploads: Object.fromEntries(entries) }
    })
  )
}
