import { StoreError } from '../../errors'
import { refreshPermission, requestPermission } from '../../permissions'
import { assertWritable, commitChanges, planSave, requireRecord } from '../../records'

function planLibraryMove(state, findId, photoAssetId) {
  const find = requireRecord(state, 'finds', findId)
  // The app cannot read the library, so a find with no preview keeps its original as the preview.
  const localPreviewPath = find.localPreviewPath ?? find.localPhotoPath
  return planSave('finds', { ...find, photoAssetId, localPhotoPath: null, localPreviewPath })
}

const savePrivatePhoto =
  findId =>
  async (dispatch, getState, { services }) => {
    if ((await dispatch(refreshPermission('photoLibrary'))) !== 'granted') {
      throw new StoreError('library-denied', 'The photoLibrary permission is not granted')
    }
    const { localPhotoPath } = requireRecord(getState(), 'finds', findId)
    if (localPhotoPath === null) return
    // The library has no error code for a full disk, so any failure with permission counts as one.
    const photoAssetId = await services.photoLibrary.savePhoto(localPhotoPath).catch(cause => {
      throw new StoreError('storage-full', `savePhoto failed for ${localPhotoPath}`, { cause })
    })
    await dispatch(commitChanges(state => planLibraryMove(state, findId, photoAssetId)))
  }

/** Concurrent calls for one find share one save, so the library gets one copy. */
const savePrivatePhotoOnce =
  findId =>
  (dispatch, _getState, { session: { pendingLibrarySaves } }) => {
    if (!pendingLibrarySaves.has(findId)) {
      const pendingSave = dispatch(savePrivatePhoto(findId))
      pendingLibrarySaves.set(
        findId,
        pendingSave.finally(() => pendingLibrarySaves.delete(findId))
      )
    }
    return pendingLibrarySaves.get(findId)
  }

/** The shutter's variant: shows no prompt, and resolves to 'saved', 'denied' or 'failed'. */
export const moveToLibrary = findId => dispatch =>
  dispatch(savePrivatePhotoOnce(findId)).then(
    () => 'saved',
    error => (error.code === 'library-denied' ? 'denied' : 'failed')
  )

/**
 * Moves a privately kept original to the photo library, asking for permission if the system prompt
 * can still be shown. The original is removed only after the asset id is stored.
 */
export const saveFindToLibrary = id => async (dispatch, getState) => {
  assertWritable(getState())
  if (requireRecord(getState(), 'finds', id).localPhotoPath === null) return
  if ((await dispatch(refreshPermission('photoLibrary'))) === 'undetermined') {
    await dispatch(requestPermission('photoLibrary'))
  }
  await dispatch(savePrivatePhotoOnce(id))
}
