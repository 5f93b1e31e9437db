import { useTranslation } from 'react-i18next'
import { useDispatch, useStore } from 'react-redux'

import { useServices, useUnits } from '../../../hooks'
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

// A pin with a current fix ends sooner than this, and then shows no waiting state.
const PENDING_DELAY_MS = 250

/** Returns `[pinPosition, isPending]` for the Pin button. The result appears in a toast. */
export function usePin() {
  const { t } = useTranslation()
  const { permissions } = useServices()
  const store = useStore()
  const dispatch = useDispatch()
  const setToast = useSetToast()
  const units = useUnits()
  const getPermission = () => selectPermissions(store.getState()).location

  function showErrorToast(error) {
    const toast = { isError: true, message: getErrorMessage(error) }
    if (error.code === 'no-fix') {
      toast.detail = t(`scan.pin.noFixCauses.${getPermission()}`)
      if (['denied', 'approximate'].includes(getPermission())) {
        toast.action = { label: t('common.openSettings'), onPress: permissions.openSettings }
      }
    }
    setToast(toast)
  }

  async function undoSpot(spotId) {
    try {
      const isRemoved = await dispatch(undoPin(spotId))
      setToast({ icon: 'undo', message: t(isRemoved ? 'scan.pin.removed' : 'scan.pin.kept') })
    } catch (error) {
      showErrorToast(error)
    }
  }

  function showSavedToast(spot) {
    setToast({
      pinnedSpotId: spot.id,
      icon: 'map-marker-check',
      message: t('scan.pin.saved', { accuracy: formatAccuracy(spot.accuracyM, units) }),
      badge: hasLowAccuracy(spot) ? t('common.lowAccuracy') : null,
      action: { label: t('scan.pin.undo'), onPress: () => undoSpot(spot.id) }
    })
  }

  async function pinPosition() {
    setToast(null)
    try {
      if (getPermission() === 'undetermined') await dispatch(requestPermission('location'))
      showSavedToast(await dispatch(pinSpot()))
    } catch (error) {
      showErrorToast(error)
    }
  }

  return useExclusiveAction(pinPosition, { pendingDelayMs: PENDING_DELAY_MS })
}
