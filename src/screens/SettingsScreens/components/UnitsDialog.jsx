import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { useUnits } from '../../../hooks'
import { UNIT_SYSTEMS, updateSettings } from '../../../store'
import { RadioDialog } from '../../../ui'

export function UnitsDialog({ onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  return (
    <RadioDialog
      title={t('settings.units.title')}
      options={UNIT_SYSTEMS.map(units => ({
        value: units,
        label: t(`settings.units.${units}.label`),
        description: t(`settings.units.${units}.description`)
      }))}
      initialValue={useUnits()}
      onSave={units => dispatch(updateSettings({ units }))}
      onClose={onClose}
    />
  )
}
