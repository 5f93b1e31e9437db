import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { useReportingDispatch } from '../../../hooks'
import { formatPercent } from '../../../i18n'
import { selectSettings, updateSettings } from '../../../store'
import { SectionHeader, SwitchRow } from '../../../ui'
import { DialogRow } from '../../components/DialogRow'
import { ThresholdDialog } from './ThresholdDialog'
import { VolumeDialog } from './VolumeDialog'

export function ScanSection() {
  const { t } = useTranslation()
  const dispatchReporting = useReportingDispatch()
  const { chimeOn, chimeVolume, threshold } = useSelector(selectSettings)
  return (
    <>
      <SectionHeader title={t('settings.scanning')} />
      <SwitchRow
        icon="bell-ring"
        title={t('settings.chime.title')}
        description={t('settings.chime.description')}
        value={chimeOn}
        onChange={isOn => dispatchReporting(updateSettings({ chimeOn: isOn }))}
      />
      <DialogRow
        icon="volume-high"
        title={t('settings.volume.title')}
        description={formatPercent(chimeVolume)}
        dialog={VolumeDialog}
      />
      <DialogRow
        icon="tune-variant"
        title={t('settings.threshold.title')}
        description={formatPercent(threshold)}
        dialog={ThresholdDialog}
      />
    </>
  )
}
