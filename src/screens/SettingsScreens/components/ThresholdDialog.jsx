import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { formatPercent } from '../../../i18n'
import { DEFAULT_SETTINGS, selectSettings, THRESHOLD_RANGE, updateSettings } from '../../../store'
import { ConfirmDialog } from '../../../ui'
import { PercentSlider } from './PercentSlider'

export function ThresholdDialog({ onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [threshold, setThreshold] = useState(useSelector(selectSettings).threshold)
  return (
    <ConfirmDialog
      title={t('settings.threshold.title')}
      message={t('settings.threshold.message', {
        percent: formatPercent(DEFAULT_SETTINGS.threshold)
      })}
      onConfirm={() => dispatch(updateSettings({ threshold }))}
      onClose={onClose}
    >
      <PercentSlider
        label={t('settings.threshold.title')}
        value={threshold}
        {...THRESHOLD_RANGE}
        onChange={setThreshold}
      />
    </ConfirmDialog>
  )
}
