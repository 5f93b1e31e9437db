import uuid from 'react-native-uuid'

import { MODEL_VERSION } from '../../../detection'
import { waitForFix } from '../../position'
import { assertWritable, commitChanges, planSave, withReservedFiles } from '../../records'
import { queueUpload } from '../../uploads'
import { captureWithTimeout, createFileNames, writePhotoFiles } from '../photoFiles'
import { locateFind } from './locateFind'
import { moveToLibrary } from './saveFindToLibrary'

function createFind(peakConfidence) {
  return {
    id: uuid.v4(),
    spotId: null,
    pendingSpot: null,
    capturedAt: new Date().toISOString(),
    photoAssetId: null,
    peakConfidence,
    modelVersion: MODEL_VERSION,
    verdict: 'unverified',
    note: ''
  }
}

const saveFind = (find, photo) => dispatch => {
  const names = createFileNames(find.id)
  return dispatch(
    withReservedFiles(Object.values(names), async () => {
      const paths = await writePhotoFiles(photo, names)
      return dispatch(commitChanges(() => planSave('finds', { ...find, ...paths })))
    })
  )
}

/**
 * Takes a photo and stores it as a find, then copies it to the photo library and, with the opt-in,
 * queues it. Once the find is stored, no later step makes this reject.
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
      const libraryResult = await dispatch(moveToLibrary(find.id))
      if (isContribution) await dispatch(queueUpload(find.id, photo))
      return { findId: find.id, libraryResult, locationResult }
    } finally {
      photo.dispose()
    }
  }
