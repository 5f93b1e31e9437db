import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useStore } from 'react-redux'

import { getErrorMessage } from '../../../i18n'
import { captureFind, hasLowAccuracy, selectSpotById } from '../../../store'
import { useSetToast } from '../../../ui'
import { useExclusiveAction } from './useExclusiveAction'

/**
 * The Shutter button's action. `unsavedPhoto` is `{ findId, libraryResult }` while the latest photo
 * is missing from the photo library.
 */
export function useShutter({ cameraRef, getPeakConfidence }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const store = useStore()
  const dispatch = useDispatch()
  const setToast = useSetToast()
  const [unsavedPhoto, setUnsavedPhoto] = useState(null)

  function createSavedToast(findId) {
    const openFind = () => navigation.navigate('FindDetail', { findId })
    return {
      icon: 'image-check',
      message: t('scan.shutter.saved'),
      action: { label: t('scan.shutter.view'), onPress: openFind }
    }
  }

  function reportLocation(savedToast, { spotId, isNewSpot }) {
    if (spotId === null) {
      setToast({ ...savedToast, icon: 'map-marker-off', message: t('scan.shutter.noLocation') })
    } else if (isNewSpot && hasLowAccuracy(selectSpotById(store.getState(), spotId))) {
      setToast({ ...savedToast, badge: t('common.lowAccuracy') })
    } else {
      // A pin that the photo links to can no longer be undone.
      setToast(toast => (toast?.pinnedSpotId === spotId ? savedToast : toast))
    }
  }

  const [takePhoto, isCapturing] = useExclusiveAction(async () => {
    setToast(null)
    try {
      const { findId, libraryResult, locationResult } = await dispatch(
        captureFind({
          capturePhoto: cameraRef.current.capturePhoto,
          peakConfidence: getPeakConfidence()
        })
      )
      const savedToast = createSavedToast(findId)
      setUnsavedPhoto(libraryResult === 'saved' ? null : { findId, libraryResult })
      if (libraryResult === 'saved') setToast(savedToast)
      locationResult.then(location => reportLocation(savedToast, location))
    } catch (error) {
      setToast({ isError: true, message: getErrorMessage(error) })
    }
  })

  return { takePhoto, isCapturing, unsavedPhoto, dismissUnsavedPhoto: () => setUnsavedPhoto(null) }
}
