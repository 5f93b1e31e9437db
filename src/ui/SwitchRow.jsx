import { View } from 'react-native'

import { useStyles } from '../styles'
import { ListRow } from './ListRow'

/** A row that is one switch control, so that the whole row is the touch target. */
export function SwitchRow({ value, onChange, ...props }) {
  const styles = useStyles(createStyles)
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      right={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
      {...props}
    />
  )
}

const createStyles = ({ colors, radii, spacing }) => ({
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    padding: spacing.half / 2,
    borderWidth: 2,
    borderRadius: radii.round,
    borderColor: colors.outline,
    backgroundColor: colors.neutralContainer
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    width: 16,
    height: 16,
    margin: spacing.half,
    borderRadius: radii.round,
    backgroundColor: colors.outline
  },
  thumbOn: { width: 24, height: 24, margin: 0, backgroundColor: colors.onPrimary }
})
