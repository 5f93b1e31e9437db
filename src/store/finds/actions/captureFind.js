import uuid from 'react-native-uuid'

import { MODEL_VERSION } from '../../../detection'
import { waitForFix } from '../../position'
import {
  assertWritable,
  commitChanges,
  planSave,
  requireRecord,
  withReservedFiles
} from '../../records'
import { queueUpload } from '../../uploads'
import { captureWithTimeout, createFileNames, writeCopies, writeOriginal } from '../photoFiles'
import { locateFind } from './locateFind'
import { moveToLibrary } from './saveFindToLibrary'

function createFind(peakConfidence) {
  return {
    id: uuid.v4(),
    spotId: null,
    pendingSpot: null,
    capturedAt: new Date().toISOString(),
    photoAssetId: null,
    localPhotoPath: null,
    localPreviewPath: null,
    localThumbPath: null,
    peakConfidence,
    modelVersion: MODEL_VERSION,
    verdict: 'unverified',
    note: ''
  }
}

const saveFind = (find, photo) => dispatch => {
  const { original } = createFileNames(find.id)
  return dispatch(
    withReservedFiles([original], async () => {
      await writeOriginal(photo, original)
      return dispatch(commitChanges(() => planSave('finds', { ...find, localPhotoPath: original })))
    })
  )
}

/** Adds the thumbnail and preview to a stored find. Never rejects: on failure it has neither. */
const saveCopies = (findId, photo) => async dispatch => {
  const names = createFileNames(findId)
  const writeAndCommit = async () => {
    const paths = await writeCopies(photo, names)
    return dispatch(
      commitChanges(state =>
        planSave('finds', { ...requireRecord(state, 'finds', findId), ...paths })
      )
    )
  }
  await dispatch(withReservedFiles([names.thumbnail, names.preview], writeAndCommit)).catch(
    () => {}
  )
}

/**
 * Takes a photo and stores it as a find. Then adds its resized copies, moves the original to the
 * photo library and, with the opt-in, queues an upload. Once the find is stored, no later step makes
 * this reject.
 *
 * @returns {Promise<{
 *   findId: string,
 *   libraryResult: 'saved' | 'denied' | 'failed',
 *   locationResult: Promise<{ spotId: string | null, isNewSpot: boolean }>
 * }>}
 */
export const captureFind =
  ({ capturePhoto, peakConfidence = null }) =>
  async (dispatch, getState) => {
    assertWritable(getState())
    const find = createFind(peakConfidence)
    const isContribution = getState().settings.contributeImages
    const fixResult = dispatch(waitForFix())
    const photo = await captureWithTimeout(capturePhoto)
    try {
      await dispatch(saveFind(find, photo))
      const locationResult = dispatch(locateFind(find.id, fixResult))
      await dispatch(saveCopies(find.id, photo))
      const libraryResult = await dispatch(moveToLibrary(find.id))
      if (isContribution) await dispatch(queueUpload(find.id, photo))
      return { findId: find.id, libraryResult, locationResult }
    } finally {
      photo.dispose()
    }
  }
