import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { usePermissionAction } from '../../../hooks'
import {
  dismissUnlocatedFindNotice,
  selectFindById,
  selectPermissions,
  selectUnlocatedFindNoticeId
} from '../../../store'
import { Callout } from '../../../ui'
import { UnsavedPhotoBanner } from './UnsavedPhotoBanner'

/** Shows the most urgent message that needs an answer, if there is one. */
export function ScanBanner({ session, shutter, batterySaver }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const dispatch = useDispatch()
  const unlocatedFindId = useSelector(selectUnlocatedFindNoticeId)
  const isPhotoUnsaved = useSelector(state =>
    Boolean(selectFindById(state, shutter.unsavedPhoto?.findId)?.localPhotoPath)
  )
  const isLocationApproximate = useSelector(
    state => selectPermissions(state).location === 'approximate'
  )
  const [isApproximateDismissed, setIsApproximateDismissed] = useState(false)
  const locationAction = usePermissionAction('location')

  function renderBanner(name, icon, tone, actions) {
    const texts = { title: t(`scan.${name}.title`), message: t(`scan.${name}.message`) }
    return <Callout role="alert" icon={icon} tone={tone} actions={actions} {...texts} />
  }

  if (isPhotoUnsaved) {
    return <UnsavedPhotoBanner {...shutter.unsavedPhoto} onDismiss={shutter.dismissUnsavedPhoto} />
  }
  if (unlocatedFindId) {
    const dismissNotice = () => dispatch(dismissUnlocatedFindNotice())
    const openFind = () => {
      dismissNotice()
      navigation.navigate('FindDetail', { findId: unlocatedFindId })
    }
    return renderBanner('unlocatedFind', 'map-marker-off', 'neutral', [
      { label: t('scan.notNow'), onPress: dismissNotice },
      { label: t('scan.shutter.view'), onPress: openFind }
    ])
  }
  if (session.status === 'detectorUnavailable') {
    return renderBanner('detectorUnavailable', 'alert-circle', 'error', [
      { label: t('common.tryAgain'), onPress: session.restartCamera }
    ])
  }
  if (isLocationApproximate && !isApproximateDismissed) {
    return renderBanner('approximateLocation', 'crosshairs-question', 'neutral', [
      { label: t('scan.notNow'), onPress: () => setIsApproximateDismissed(true) },
      locationAction
    ])
  }
  if (batterySaver.isSuggested) {
    return renderBanner('lowBattery', 'battery-alert-variant-outline', 'neutral', [
      { label: t('scan.notNow'), onPress: batterySaver.decline },
      { label: t('scan.lowBattery.accept'), onPress: batterySaver.accept }
    ])
  }
  return null
}
