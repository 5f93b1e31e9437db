import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { formatCounts, formatSpotName } from '../../../i18n'
import { deleteSpot, selectFindsBySpotId, selectVisitsBySpotId } from '../../../store'
import { DeleteDialog } from '../../components/DeleteDialog'
import { OnlyCopyWarning } from '../../components/OnlyCopyWarning'

export function DeleteSpotDialog({ spot, onClose }) {
  const { t } = useTranslation()
  const finds = useSelector(state => selectFindsBySpotId(state, spot.id))
  const visits = useSelector(state => selectVisitsBySpotId(state, spot.id))
  const counts = formatCounts({ finds: finds.length, visits: visits.length })
  return (
    <DeleteDialog
      title={t('spotDetail.delete.title', { name: formatSpotName(spot) })}
      message={t(`spotDetail.delete.${counts.length > 0 ? 'message' : 'messageWithoutRecords'}`, {
        records: counts.join(t('common.and'))
      })}
      resultMessage={t('spotDetail.delete.result')}
      createThunk={() => deleteSpot(spot.id)}
      onClose={onClose}
    >
      <OnlyCopyWarning finds={finds} />
    </DeleteDialog>
  )
}
