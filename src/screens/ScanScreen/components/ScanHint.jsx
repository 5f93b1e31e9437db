import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { Text } from '../../../ui'
import { useFeedValue } from '../hooks/useFeedValue'

function getHintKey({ isPinning, isCapturing, isScanning, isDetected, isSavingBattery }) {
  if (isCapturing) return 'capturing'
  if (isPinning) return 'waitingForFix'
  if (!isScanning) return null
  if (isDetected) return 'detected'
  return isSavingBattery ? 'savingBattery' : 'scanning'
}

/** One line that says what to do now. */
export function ScanHint({ feed, ...flags }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const hintKey = getHintKey({ ...flags, isDetected: useFeedValue(feed, 'isDetected') })
  if (!hintKey) return null
  return (
    <View style={styles.hint} aria-live="polite">
      <Text variant="subtitle" color="onCamera" style={styles.text}>
        {t(`scan.hints.${hintKey}`)}
      </Text>
    </View>
  )
}

const createStyles = ({ colors, spacing, radii }) => ({
  hint: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.two,
    paddingVertical: spacing.one,
    borderRadius: radii.large,
    backgroundColor: colors.cameraScrim
  },
  text: { textAlign: 'center' }
})
