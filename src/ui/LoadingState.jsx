import { View } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'

import { useStyles } from '../styles'
import { Text } from './Text'

export function LoadingState({ message }) {
  const styles = useStyles(createStyles)
  return (
    <View style={styles.container}>
      <ActivityIndicator size={36} aria-label={message} />
      <Text color="onSurfaceVariant" style={styles.message}>
        {message}
      </Text>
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
