import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { loadLog, selectIsReadOnly, selectLogStatus, selectUnreadableCount } from '../../store'
import { useStyles } from '../../styles'
import { Callout, LoadingState } from '../../ui'
import { LogFailure } from './LogFailure'

/** Renders `children` once the log has loaded, below any warning about the stored data. */
export function LogGate({ children }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const dispatch = useDispatch()
  const status = useSelector(selectLogStatus)
  const unreadableCount = useSelector(selectUnreadableCount)
  const isReadOnly = useSelector(selectIsReadOnly)

  if (status === 'loading') return <LoadingState message={t('common.log.loading')} />
  if (status === 'failed') return <LogFailure onRetry={() => dispatch(loadLog())} />

  const warning = isReadOnly
    ? t('common.errors.read-only')
    : t('common.log.unreadable', { count: unreadableCount })
  return (
    <>
      {(isReadOnly || unreadableCount > 0) && (
        <Callout tone="warning" icon="database-alert" message={warning} style={styles.warning} />
      )}
      {children}
    </>
  )
}

const createStyles = ({ spacing }) => ({
  warning: { paddingHorizontal: spacing.two, borderRadius: 0 }
})
