import { ScrollView } from 'react-native'

import { useStyles } from '../../../styles'
import { ToastOutlet } from '../../../ui'
import { ScanBanner } from './ScanBanner'
import { ScanHint } from './ScanHint'

/** The messages above the control panel. They scroll if large text makes them overflow. */
export function ScanMessages({ feed, session, shutter, batterySaver, isPinning }) {
  const styles = useStyles(createStyles)
  const hint = (
    <ScanHint
      feed={feed}
      isScanning={session.status === 'scanning'}
      isPinning={isPinning}
      isCapturing={shutter.isCapturing}
      isSavingBattery={batterySaver.isEnabled}
    />
  )
  return (
    <ScrollView style={styles.messages} contentContainerStyle={styles.content} bounces={false}>
      <ToastOutlet placeholder={hint} />
      <ScanBanner session={session} shutter={shutter} batterySaver={batterySaver} />
    </ScrollView>
  )
}

const createStyles = ({ spacing }) => ({
  messages: { flexGrow: 0, flexShrink: 0, maxHeight: '100%' },
  content: { gap: spacing.one, paddingHorizontal: spacing.one, paddingBottom: spacing.one }
})
