import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { getErrorMessage } from '../../../i18n'
import { captureFind } from '../../../store'
import { useSetToast } from '../../../ui'
import { useExclusiveAction } from './useExclusiveAction'

/**
 * The Shutter button's action. `unsavedPhoto` is `{ findId, libraryResult }` while the latest photo
 * is missing from the photo library.
 */
export function useShutter({ cameraRef, getPeakConfidence }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const dispatch = useDispatch()
  const setToast = useSetToast()
  const [unsavedPhoto, setUnsavedPhoto] = useState(null)

  function showFindToast(findId, icon, message) {
    const openFind = () => navigation.navigate('FindDetail', { findId })
    setToast({ icon, message, action: { label: t('scan.shutter.view'), onPress: openFind } })
  }

  const [capture, isCapturing] = useExclusiveAction(async () => {
    // This also dismisses a pin's Undo, because the photo may link to that spot.
    setToast(null)
    try {
      const { findId, libraryResult, locationResult } = await dispatch(
        captureFind({
          capturePhoto: cameraRef.current.capturePhoto,
          peakConfidence: getPeakConfidence()
        })
      )
      setUnsavedPhoto(libraryResult === 'saved' ? null : { findId, libraryResult })
      if (libraryResult === 'saved') showFindToast(findId, 'image-check', t('scan.shutter.saved'))
      locationResult.then(({ spotId }) => {
        if (spotId === null) showFindToast(findId, 'map-marker-off', t('scan.shutter.noLocation'))
      })
    } catch (error) {
      setToast({ isError: true, message: getErrorMessage(error) })
    }
  })

  return { capture, isCapturing, unsavedPhoto, dismissUnsavedPhoto: () => setUnsavedPhoto(null) }
}
