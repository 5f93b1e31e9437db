import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { formatDistance } from '../../../i18n'
import { selectSettings } from '../../../store'
import { SectionHeader } from '../../../ui'
import { DialogRow } from '../../components/DialogRow'
import { RadiusDialog } from './RadiusDialog'
import { UnitsDialog } from './UnitsDialog'

export function SpotsSection() {
  const { t } = useTranslation()
  const { groupRadiusM, units } = useSelector(selectSettings)
  return (
    <>
      <SectionHeader title={t('settings.spots')} />
      <DialogRow
        icon="map-marker-radius"
        title={t('settings.radius.title')}
        description={formatDistance(groupRadiusM, units)}
        dialog={RadiusDialog}
      />
      <DialogRow
        icon="ruler"
        title={t('settings.units.title')}
        description={t(`settings.units.${units}.label`)}
        dialog={UnitsDialog}
      />
    </>
  )
}
