import { View } from 'react-native'

import { useStyles, useTheme } from '../styles'
import { Icon } from './Icon'
import { Text } from './Text'

/** A small status label in a `tone` of the theme. */
export function Badge({ label, icon, tone = 'neutral' }) {
  const styles = useStyles(createStyles)
  const { tones, colors } = useTheme()
  const { background, text } = tones[tone]
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text variant="badge" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  )
}

const createStyles = ({ spacing, radii }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.half,
    maxWidth: '100%',
    paddingHorizontal: spacing.one,
    paddingVertical: spacing.half / 2,
    borderRadius: radii.small
  },
  label: { flexShrink: 1 }
})
