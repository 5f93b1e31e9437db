import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { useServices } from '../../../hooks'
import { selectSettings, updateSettings } from '../../../store'
import { Button, ConfirmDialog } from '../../../ui'
import { PercentSlider } from './PercentSlider'

export function VolumeDialog({ onClose }) {
  const { t } = useTranslation()
  const { chime } = useServices()
  const dispatch = useDispatch()
  const [chimeVolume, setChimeVolume] = useState(useSelector(selectSettings).chimeVolume)
  return (
    <ConfirmDialog
      title={t('settings.volume.title')}
      message={t('settings.volume.message')}
      onConfirm={() => dispatch(updateSettings({ chimeVolume }))}
      onClose={onClose}
    >
      <PercentSlider
        label={t('settings.volume.title')}
        value={chimeVolume}
        min={0}
        max={1}
        onChange={setChimeVolume}
        onCommit={volume => chime.playChime(volume)}
      />
      <Button
        mode="tonal"
        icon="play"
        label={t('settings.volume.preview')}
        onPress={() => chime.playChime(chimeVolume)}
      />
    </ConfirmDialog>
  )
}
