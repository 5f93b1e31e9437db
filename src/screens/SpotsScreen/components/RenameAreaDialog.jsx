import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { renameCluster, TEXT_LIMITS } from '../../../store'
import { TextDialog } from '../../../ui'

export function RenameAreaDialog({ cluster, onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()

  // Default names are unique, and a typed one would duplicate another area's now or later.
  function getErrorMessage(name) {
    const number = name.match(/\d+/)?.[0]
    const isDefaultName =
      number && name.toLowerCase() === t('common.areaName', { number }).toLowerCase()
    return isDefaultName && Number(number) !== cluster.number ? t('spots.rename.reserved') : null
  }

  return (
    <TextDialog
      title={t('spots.rename.title')}
      label={t('spots.rename.label')}
      placeholder={t('common.areaName', { number: cluster.number })}
      initialValue={cluster.name}
      limit={TEXT_LIMITS.clusterName}
      getErrorMessage={getErrorMessage}
      onSave={name => dispatch(renameCluster(cluster.id, name))}
      onClose={onClose}
    />
  )
}
