import { useTranslation } from 'react-i18next'

import { usePermissionAction } from '../../../hooks'
import { EmptyState, Icon, LoadingState } from '../../../ui'

/** Fills the preview's area while there is no picture to scan. */
export function CameraStatus({ status, onRetry }) {
  const { t } = useTranslation()
  const actions = {
    cameraDenied: usePermissionAction('camera'),
    cameraFailed: { label: t('common.tryAgain'), onPress: onRetry }
  }
  if (status === 'loading') return <LoadingState label={t('scan.status.loading')} />
  if (!actions[status]) return null
  return (
    <EmptyState
      illustration={<Icon name="camera-off" size={36} color="primary" />}
      title={t(`scan.${status}.title`)}
      message={t(`scan.${status}.message`)}
      action={actions[status]}
    />
  )
}
