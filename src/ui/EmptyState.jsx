import { ScrollView, View } from 'react-native'

import { useStyles } from '../styles'
import { Button } from './Button'
import { Icon } from './Icon'
import { Text } from './Text'

/**
 * A centered explanation that fills its parent. `illustration` replaces `icon`, and `action` is
 * the props of its button.
 */
export function EmptyState({ icon, illustration, title, message, action }) {
  const styles = useStyles(createStyles)
  return (
    <ScrollView contentContainerStyle={styles.container} keyboardShouldPersistTaps="handled">
      {illustration ?? (
        <View style={styles.iconDisc}>
          <Icon name={icon} size={40} color="onPrimaryContainer" />
        </View>
      )}
      <Text variant="title" role="heading" style={styles.text}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="onSurfaceVariant" style={styles.text}>
          {message}
        </Text>
      )}
      {action && <Button style={styles.action} {...action} />}
    </ScrollView>
  )
}

const createStyles = ({ colors, spacing, radii }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.oneAndHalf,
    padding: spacing.three
  },
  iconDisc: {
    padding: spacing.three,
    marginBottom: spacing.half,
    borderRadius: radii.round,
    backgroundColor: colors.primaryContainer
  },
  text: { maxWidth: '100%', textAlign: 'center' },
  action: { marginTop: spacing.one }
})
