import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { useReportingDispatch, useServices, useUnits } from '../../../hooks'
import { formatAccuracy, getErrorMessage } from '../../../i18n'
import {
  hasLowAccuracy,
  pinSpot,
  requestPermission,
  selectPermissions,
  undoPin
} from '../../../store'
import { useSetToast } from '../../../ui'
import { useExclusiveAction } from './useExclusiveAction'

/** Returns `[pin, isPending]` for the Pin button. The result appears in a toast. */
export function usePin() {
  const { t } = useTranslation()
  const { permissions } = useServices()
  const dispatch = useDispatch()
  const dispatchReporting = useReportingDispatch()
  const setToast = useSetToast()
  const units = useUnits()
  const permission = useSelector(state => selectPermissions(state).location)

  function showSavedToast(spot) {
    setToast({
      icon: 'map-marker-check',
      message: t('scan.pin.saved', { accuracy: formatAccuracy(spot.accuracyM, units) }),
      badge: hasLowAccuracy(spot) ? t('common.lowAccuracy') : null,
      action: { label: t('scan.pin.undo'), onPress: () => dispatchReporting(undoPin(spot.id)) }
    })
  }

  function showErrorToast(error) {
    const settingsAction = { label: t('common.openSettings'), onPress: permissions.openSettings }
    setToast({
      isError: true,
      message: getErrorMessage(error),
      badge: permission === 'denied' ? t('scan.pin.locationOff') : null,
      action: permission === 'denied' ? settingsAction : null
    })
  }

  return useExclusiveAction(async () => {
    setToast(null)
    try {
      if (permission === 'undetermined') await dispatch(requestPermission('location'))
      showSavedToast(await dispatch(pinSpot()))
    } catch (error) {
      showErrorToast(error)
    }
  })
}
