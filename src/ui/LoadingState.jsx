import { View } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'

import { useStyles } from '../styles'
import { Text } from './Text'

/** A centered spinner above an optional `message`. `label` is its accessible name. */
export function LoadingState({ message, label = message }) {
  const styles = useStyles(createStyles)
  return (
    <View style={styles.container}>
      <ActivityIndicator size={36} aria-label={label} />
      {Boolean(message) && (
        <Text color="onSurfaceVariant" style={styles.message}>
          {message}
        </Text>
      )}
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.two,
    padding: spacing.three
  },
  message: { textAlign: 'center' }
})
