import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { usePermissionAction, useReportingDispatch } from '../../../hooks'
import { saveFindToLibrary, selectPermissions } from '../../../store'
import { Callout, useSetToast } from '../../../ui'

/** Explains why a photo is not in the photo library, and offers the next step to get it there. */
export function UnsavedPhotoBanner({ findId, libraryResult, onDismiss }) {
  const { t } = useTranslation()
  const setToast = useSetToast()
  const dispatchReporting = useReportingDispatch()
  const permissionAction = usePermissionAction('photoLibrary')
  const isPermitted = useSelector(state => selectPermissions(state).photoLibrary === 'granted')
  const isStorageError = libraryResult === 'failed'
  const name = isStorageError ? 'libraryFull' : 'libraryDenied'

  async function saveToLibrary() {
    if (await dispatchReporting(saveFindToLibrary(findId))) {
      setToast({ icon: 'image-check', message: t('scan.shutter.savedToLibrary') })
    }
  }

  return (
    <Callout
      role="alert"
      icon={isStorageError ? 'alert-circle' : 'image-lock'}
      tone={isStorageError ? 'error' : 'warning'}
      title={t(`scan.${name}.title`)}
      message={t(`scan.${name}.message`)}
      actions={[
        { label: t('scan.notNow'), onPress: onDismiss },
        isPermitted
          ? { label: t('scan.shutter.saveToLibrary'), onPress: saveToLibrary }
          : permissionAction
      ]}
    />
  )
}
