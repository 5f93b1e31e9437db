import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { formatDistance } from '../../../i18n'
import {
  changeGroupRadius,
  GROUP_RADII_M,
  previewRadiusChange,
  selectSettings
} from '../../../store'
import { ConfirmDialog, RadioDialog, Text } from '../../../ui'

const MAX_LISTED_NAME_COUNT = 20

/** Changes the grouping radius, after a second question if typed area names would be lost. */
export function RadiusDialog({ onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { groupRadiusM, units } = useSelector(selectSettings)
  const [lossyChange, setLossyChange] = useState(null)

  async function saveRadius(radiusM) {
    const { lostNames } = await dispatch(previewRadiusChange(radiusM))
    if (lostNames.length > 0) {
      setLossyChange({ radiusM, lostNames })
      return { shouldStayOpen: true }
    }
    await dispatch(changeGroupRadius(radiusM))
  }

  if (lossyChange) {
    const { radiusM, lostNames } = lossyChange
    return (
      <ConfirmDialog
        isDestructive
        title={t('settings.radius.lossTitle', { count: lostNames.length })}
        message={t('settings.radius.lossMessage', {
          count: lostNames.length,
          radius: formatDistance(radiusM, units)
        })}
        confirmLabel={t('settings.radius.regroup')}
        onConfirm={() => dispatch(changeGroupRadius(radiusM))}
        onClose={onClose}
      >
        <Text variant="label">
          {lostNames.slice(0, MAX_LISTED_NAME_COUNT).join('\n')}
          {lostNames.length > MAX_LISTED_NAME_COUNT && '\n…'}
        </Text>
      </ConfirmDialog>
    )
  }
  return (
    <RadioDialog
      title={t('settings.radius.title')}
      message={t('settings.radius.message')}
      options={GROUP_RADII_M.map(value => ({ value, label: formatDistance(value, units) }))}
      initialValue={groupRadiusM}
      onSave={saveRadius}
      onClose={onClose}
    />
  )
}
