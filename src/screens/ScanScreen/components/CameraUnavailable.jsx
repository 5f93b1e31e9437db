import { useTranslation } from 'react-i18next'

import { usePermissionAction } from '../../../hooks'
import { EmptyState } from '../../../ui'

export function CameraUnavailable({ status, onRetry }) {
  const { t } = useTranslation()
  const permissionAction = usePermissionAction('camera')
  const retryAction = { label: t('common.tryAgain'), onPress: onRetry }
  return (
    <EmptyState
      icon="camera-off"
      title={t(`scan.${status}.title`)}
      message={t(`scan.${status}.message`)}
      action={status === 'cameraDenied' ? permissionAction : retryAction}
    />
  )
}
