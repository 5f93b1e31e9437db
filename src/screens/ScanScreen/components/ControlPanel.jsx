import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { useReportingDispatch } from '../../../hooks'
import { selectSettings, updateSettings } from '../../../store'
import { useStyles } from '../../../styles'
import { PinButton } from './PinButton'
import { ShutterButton } from './ShutterButton'
import { ToggleButton } from './ToggleButton'

export function ControlPanel({ feed, session, shutter, isPinning, onPin }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const dispatchReporting = useReportingDispatch()
  const chimeOn = useSelector(state => selectSettings(state).chimeOn)
  const torchCaptionKey = session.isTorchOn ? 'scan.controls.lightOn' : 'scan.controls.lightOff'

  return (
    <View style={styles.panel}>
      <ToggleButton
        isOn={chimeOn}
        icon={chimeOn ? 'bell-ring' : 'bell-off'}
        caption={t(chimeOn ? 'scan.controls.chimeOn' : 'scan.controls.chimeOff')}
        onPress={() => dispatchReporting(updateSettings({ chimeOn: !chimeOn }))}
      />
      <PinButton isPending={isPinning} onPress={onPin} />
      <ShutterButton
        feed={feed}
        isPending={shutter.isCapturing}
        disabled={!session.isCameraRunning}
        onPress={shutter.takePhoto}
      />
      <ToggleButton
        isOn={session.isTorchOn}
        icon={session.isTorchOn ? 'flashlight' : 'flashlight-off'}
        caption={t(session.hasTorch ? torchCaptionKey : 'scan.controls.noLight')}
        disabled={!session.isCameraRunning || !session.hasTorch}
        onPress={session.toggleTorch}
      />
    </View>
  )
}

const createStyles = ({ colors, spacing, radii }) => ({
  panel: {
    flexDirection: 'row',
    paddingHorizontal: spacing.half,
    paddingTop: spacing.two,
    paddingBottom: spacing.oneAndHalf,
    borderTopLeftRadius: radii.large,
    borderTopRightRadius: radii.large,
    backgroundColor: colors.cameraScrim
  }
})
