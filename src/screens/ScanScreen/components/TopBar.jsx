import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStyles } from '../../../styles'
import { ConfidenceMeter } from './ConfidenceMeter'
import { GpsBadge } from './GpsBadge'

export function TopBar({ feed, status, hasPreview }) {
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  return (
    <>
      <View style={[styles.statusBarScrim, { height: insets.top }]} />
      <View style={styles.bar}>
        {hasPreview && (
          <ConfidenceMeter feed={feed} status={status} style={[styles.card, styles.meter]} />
        )}
        <GpsBadge style={styles.card} />
      </View>
    </>
  )
}

const createStyles = ({ colors, spacing }) => ({
  statusBarScrim: { backgroundColor: colors.cameraScrim },
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.one,
    justifyContent: 'flex-end',
    padding: spacing.one,
    pointerEvents: 'none'
  },
  card: {
    paddingHorizontal: 10,
    paddingVertical: spacing.one,
    borderRadius: spacing.two,
    backgroundColor: colors.cameraScrim
  },
  meter: { flex: 1 }
})
