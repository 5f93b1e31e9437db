import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { useReportingDispatch } from '../../../hooks'
import { formatTime } from '../../../i18n'
import { retryFailedUploads, selectIsOnline, selectUploadSummary } from '../../../store'
import { useStyles } from '../../../styles'
import { Button, ListRow, Text } from '../../../ui'

function getPendingKey({ uploadingCount, nextAttemptAt }, isOnline) {
  if (!isOnline) return 'offline'
  return uploadingCount === 0 && nextAttemptAt ? 'waiting' : 'sending'
}

export function UploadQueueRow() {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const dispatchReporting = useReportingDispatch()
  const isOnline = useSelector(selectIsOnline)
  const summary = useSelector(selectUploadSummary)
  const { queuedCount, uploadingCount, failedCount, doneCount, nextAttemptAt, lastError } = summary
  const pendingCount = queuedCount + uploadingCount

  const lines = [
    pendingCount + failedCount === 0 && t('settings.queue.empty'),
    pendingCount > 0 &&
      t(`settings.queue.${getPendingKey(summary, isOnline)}`, {
        count: pendingCount,
        time: nextAttemptAt && formatTime(nextAttemptAt)
      }),
    doneCount > 0 && t('settings.queue.sent', { count: doneCount })
  ]

  return (
    <ListRow
      icon="tray-arrow-up"
      title={t('settings.queue.title')}
      description={lines.filter(Boolean).join('\n')}
    >
      {failedCount > 0 && (
        <>
          <Text variant="bodySmall" color="error">
            {t('settings.queue.failed', {
              count: failedCount,
              reason: t(`settings.queue.errors.${lastError}`)
            })}
          </Text>
          <Button
            mode="tonal"
            label={t('common.tryAgain')}
            onPress={() => dispatchReporting(retryFailedUploads())}
            style={styles.retry}
          />
        </>
      )}
    </ListRow>
  )
}

const createStyles = ({ spacing }) => ({
  retry: { alignSelf: 'flex-start', marginTop: spacing.one }
})
