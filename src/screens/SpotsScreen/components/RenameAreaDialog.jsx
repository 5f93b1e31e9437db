import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { renameCluster, TEXT_LIMITS } from '../../../store'
import { TextDialog } from '../../../ui'

export function RenameAreaDialog({ cluster, onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  return (
    <TextDialog
      title={t('spots.rename.title')}
      label={t('spots.rename.label')}
      placeholder={t('common.areaName', { number: cluster.number })}
      initialValue={cluster.name}
      limit={TEXT_LIMITS.clusterName}
      onSave={name => dispatch(renameCluster(cluster.id, name))}
      onClose={onClose}
    />
  )
}
