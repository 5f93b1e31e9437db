import { useTranslation } from 'react-i18next'

import { useSaveToLibrary } from '../../../hooks'
import { Callout } from '../../../ui'

/** Explains why a photo is not in the photo library, and offers the next step to get it there. */
export function UnsavedPhotoBanner({ findId, libraryResult, onDismiss }) {
  const { t } = useTranslation()
  const saveAction = useSaveToLibrary(findId)
  const isStorageError = libraryResult === 'failed'
  const name = isStorageError ? 'libraryFull' : 'libraryDenied'
  return (
    <Callout
      role="alert"
      icon={isStorageError ? 'alert-circle' : 'image-lock'}
      tone={isStorageError ? 'error' : 'neutral'}
      title={t(`scan.${name}.title`)}
      message={t(`scan.${name}.message`)}
      actions={[{ label: t('scan.notNow'), onPress: onDismiss }, saveAction]}
    />
  )
}
