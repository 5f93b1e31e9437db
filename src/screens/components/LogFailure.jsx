import { useTranslation } from 'react-i18next'

import { EmptyState } from '../../ui'

export function LogFailure({ onRetry }) {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon="database-alert"
      title={t('common.log.failedTitle')}
      message={t('common.log.failedMessage')}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  )
}
