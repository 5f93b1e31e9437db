import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { TEXT_LIMITS, updateSpot } from '../../../store'
import { TextDialog } from '../../../ui'

export function RenameSpotDialog({ spot, onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  return (
    <TextDialog
      title={t('spotDetail.rename.title')}
      label={t('spotDetail.rename.label')}
      placeholder={t('common.spotName', { number: spot.number })}
      initialValue={spot.label}
      limit={TEXT_LIMITS.spotLabel}
      onSave={label => dispatch(updateSpot(spot.id, { label }))}
      onClose={onClose}
    />
  )
}
