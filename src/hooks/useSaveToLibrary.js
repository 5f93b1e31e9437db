import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { saveFindToLibrary, selectPermissions } from '../store'
import { useSetToast } from '../ui'
import { usePermissionAction } from './usePermissionAction'
import { useReportingDispatch } from './useReportingDispatch'

/**
 * Returns `{ label, onPress }` for the button that moves a privately kept photo to the photo
 * library. While the permission is denied, it opens the system's settings instead.
 */
export function useSaveToLibrary(findId) {
  const { t } = useTranslation()
  const setToast = useSetToast()
  const dispatchReporting = useReportingDispatch()
  const permissionAction = usePermissionAction('photoLibrary')
  const isDenied = useSelector(state => selectPermissions(state).photoLibrary === 'denied')

  async function saveToLibrary() {
    if (await dispatchReporting(saveFindToLibrary(findId))) {
      setToast({ icon: 'image-check', message: t('finds.private.saved') })
    }
  }

  return isDenied ? permissionAction : { label: t('finds.private.save'), onPress: saveToLibrary }
}
