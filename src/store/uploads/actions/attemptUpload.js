import { applyAttemptResult } from '../../../upload'
import { updateRecord } from '../../records'

/** Resolves to null on success, and otherwise to one of UPLOAD_ERROR_CODES. */
async function sendFile({ files, uploader }, name, signal) {
  try {
    // The native HTTP client would report a missing file as a network error.
    await files.readBytes(name)
  } catch {
    return 'file-missing'
  }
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
