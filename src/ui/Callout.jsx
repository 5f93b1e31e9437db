import { View } from 'react-native'

import { useStyles, useTheme } from '../styles'
import { Button } from './Button'
import { Icon } from './Icon'
import { Text } from './Text'

/** A tinted message in a `tone` of the theme. `actions` is a list of `{ label, onPress }`. */
export function Callout({ icon, title, message, tone = 'success', actions = [], style, ...props }) {
  const styles = useStyles(createStyles)
  const { tones, colors } = useTheme()
  const { background, text } = tones[tone]
  return (
    <View style={[styles.callout, { backgroundColor: colors[background] }, style]} {...props}>
      <View style={styles.row}>
        <Icon name={icon} color={text} />
        <View style={styles.texts}>
          {Boolean(title) && (
            <Text variant="label" color={text}>
              {title}
            </Text>
          )}
          {Boolean(message) && (
            <Text variant="bodySmall" color={text}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map(action => (
            <Button key={action.label} mode="text" color={text} {...action} />
          ))}
        </View>
      )}
    </View>
  )
}

const createStyles = ({ spacing, radii }) => ({
  callout: { padding: spacing.oneAndHalf, borderRadius: radii.medium },
  row: { flexDirection: 'row', gap: spacing.oneAndHalf },
  texts: { flex: 1, justifyContent: 'center', gap: spacing.half / 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginBottom: -spacing.oneAndHalf,
    marginRight: -spacing.half
  }
})
