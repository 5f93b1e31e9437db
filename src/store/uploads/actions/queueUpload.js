import uuid from 'react-native-uuid'

import { writeUploadCopy } from '../../../upload'
import { commitChanges, planSave, withReservedFiles } from '../../records'
import { isUploadAllowed } from '../consent'

function createUploadItem(findId) {
  return {
    id: uuid.v4(),
    findId,
    // The server receives this name, so it derives from no stored id.
    strippedPath: `${uuid.v4()}.jpg`,
    state: 'queued',
    attempts: 0,
    lastError: null,
    nextAttemptAt: null,
    createdAt: new Date().toISOString()
  }
}

/** Queues a stripped copy of `photo`. Never rejects: on failure the find is not contributed. */
export const queueUpload =
  (findId, photo) =>
  async (dispatch, _getState, { services }) => {
    if (!services.uploader) return
    const item = createUploadItem(findId)
    const writeItem = async () => {
      await writeUploadCopy(photo, item.strippedPath, services.files)
      // Consent may have been withdrawn while the copy was being written.
      return dispatch(
        commitChanges(state => (isUploadAllowed(state, findId) ? planSave('uploads', item) : {}))
      )
    }
    await dispatch(withReservedFiles([item.strippedPath], writeItem)).catch(() => {})
  }
