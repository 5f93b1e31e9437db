import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'

import { useStyles, useTheme } from '../../../styles'
import { useFeedValue } from '../hooks/useFeedValue'
import { ScanControl } from './ScanControl'

export function ShutterButton({ feed, isPending, ...props }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  const isDetected = useFeedValue(feed, 'isDetected')
  return (
    <ScanControl
      caption={t('scan.controls.photo')}
      aria-busy={isPending}
      discStyle={styles.ring}
      {...props}
    >
      <View style={[styles.center, isDetected && styles.detected]}>
        {isPending && <ActivityIndicator size={32} color={colors.onDetection} aria-hidden />}
      </View>
    </ScanControl>
  )
}

const createStyles = ({ colors, spacing, radii }) => ({
  ring: { padding: spacing.half, borderWidth: 4, borderColor: colors.onCamera },
  center: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.onCamera
  },
  detected: { backgroundColor: colors.detection }
})
