import { ScrollView, View } from 'react-native'
import { Modal, Portal } from 'react-native-paper'

import { useStyles } from '../../styles'
import { Button } from '../Button'
import { Callout } from '../Callout'
import { Text } from '../Text'
import { useHiddenBackground } from './DialogBackground'

/**
 * A modal dialog, shown while it is mounted. `actions` is a list of button props, and
 * `errorMessage` stays visible above them.
 */
export function Dialog({ title, message, errorMessage, actions, onDismiss, children }) {
  const styles = useStyles(createStyles)
  useHiddenBackground()
  return (
    <Portal>
      <Modal visible onDismiss={onDismiss} style={styles.modal} contentContainerStyle={styles.card}>
        <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            <Text variant="headline" role="heading">
              {title}
            </Text>
            {Boolean(message) && <Text color="onSurfaceVariant">{message}</Text>}
            {children}
          </ScrollView>
          {Boolean(errorMessage) && (
            <Callout
              role="alert"
              tone="error"
              icon="alert-circle"
              message={errorMessage}
              style={styles.error}
            />
          )}
          <View style={styles.actions}>
            {actions.map(action => (
              <Button key={action.label} mode="text" {...action} />
            ))}
          </View>
        </View>
      </Modal>
    </Portal>
  )
}

const createStyles = ({ colors, spacing, sizes, radii }) => ({
  modal: { alignItems: 'center', padding: spacing.two },
  card: {
    width: '100%',
    maxWidth: sizes.dialog,
    maxHeight: '100%',
    borderRadius: radii.large,
    backgroundColor: colors.surfaceDialog
  },
  dialog: { flexShrink: 1 },
  content: { gap: spacing.oneAndHalf, padding: spacing.three, paddingBottom: spacing.one },
  error: { marginHorizontal: spacing.three, marginTop: spacing.one },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.one,
    padding: spacing.oneAndHalf
  }
})
