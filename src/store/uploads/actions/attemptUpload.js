import { applyAttemptResult } from '../../../upload'
import { updateRecord } from '../../records'

/** Resolves to null on success, and otherwise to an UploadErrorCode. */
async function sendFile({ files, uploader }, name, signal) {
  // The native HTTP client would report a missing file as a network error. 'file-missing' is
  // permanent, so a check that fails does not count as one.
  const hasFile = await files.hasFile(name).catch(() => true)
  if (!hasFile) return 'file-missing'
  if (signal.aborted) return 'network'
  return uploader.uploadImage(name, { signal }).then(
    () => null,
    error => error.code ?? 'network'
  )
}

/** Sends one item and stores the result. An aborted attempt stores none. Rejects if a write fails. */
export const attemptUpload =
  (id, signal) =>
  async (dispatch, _getState, { services }) => {
    const item = await dispatch(
      updateRecord('uploads', id, { state: 'uploading', nextAttemptAt: null })
    )
    const errorCode = await sendFile(services, item.strippedPath, signal)
    if (signal.aborted) return
    await dispatch(updateRecord('uploads', id, applyAttemptResult(item, errorCode, Date.now())))
  }
