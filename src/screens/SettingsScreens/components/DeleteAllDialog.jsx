import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { deleteAllData, selectFindsByTime, selectLogStatus, selectSpotCount } from '../../../store'
import { Text } from '../../../ui'
import { DeleteDialog } from '../../components/DeleteDialog'
import { OnlyCopyWarning } from '../../components/OnlyCopyWarning'

export function DeleteAllDialog({ onClose }) {
  const { t } = useTranslation()
  const areCountsKnown = useSelector(selectLogStatus) === 'ready'
  const spotCount = useSelector(selectSpotCount)
  const finds = useSelector(selectFindsByTime)

  return (
    <DeleteDialog
      title={t('settings.deleteAll.question')}
      message={t(`settings.deleteAll.${areCountsKnown ? 'message' : 'messageWithoutCounts'}`, {
        spots: t('common.counts.spots', { count: spotCount }),
        finds: t('common.counts.finds', { count: finds.length })
      })}
      confirmLabel={t('settings.deleteAll.confirm')}
      createThunk={deleteAllData}
      resultMessage={t('settings.deleteAll.result')}
      onClose={onClose}
    >
      <Text color="onSurfaceVariant">{t('settings.deleteAll.library')}</Text>
      <OnlyCopyWarning finds={finds} />
    </DeleteDialog>
  )
}
