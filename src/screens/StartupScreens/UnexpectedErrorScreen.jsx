import { useTranslation } from 'react-i18next'

import { EmptyState, Header } from '../../ui'

/** The error boundary's fallback. Resetting remounts the navigator and keeps the store. */
export function UnexpectedErrorScreen({ resetErrorBoundary }) {
  const { t } = useTranslation()
  return (
    <>
      <Header title={t('common.appName')} />
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.unexpectedError.title')}
        message={t('common.unexpectedError.message')}
        action={{ label: t('common.unexpectedError.action'), onPress: () => resetErrorBoundary() }}
      />
    </>
  )
}
