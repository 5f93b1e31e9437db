import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { requestPermission, selectPermissions } from '../store'
import { useReportingDispatch } from './useReportingDispatch'
import { useServices } from './useServices'

/**
 * Returns `{ label, onPress }` for the button that obtains the permission `name`: the system
 * prompt while it can be shown, and the system's settings after that.
 */
export function usePermissionAction(name) {
  const { t } = useTranslation()
  const { permissions } = useServices()
  const dispatchReporting = useReportingDispatch()
  const status = useSelector(state => selectPermissions(state)[name])
  return status === 'undetermined'
    ? {
        label: t(`common.allow.${name}`),
        onPress: () => dispatchReporting(requestPermission(name))
      }
    : { label: t('common.openSettings'), onPress: () => permissions.openSettings() }
}
