import { useNavigation } from '@react-navigation/native'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStyles } from '../styles'
import { Header } from './Header'
import { ToastOutlet } from './toast'

/**
 * The frame of a screen: header, content, toast and an optional `footer` panel for its main action.
 * The content scrolls unless `isScrollable` is false, as it must be around a virtualized list.
 * A screen that is pushed on the stack gets a back button and clears the bottom safe area.
 * `header` replaces the standard header.
 */
export function Screen({ header, footer, isScrollable = true, children, ...headerProps }) {
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const navigation = useNavigation()
  const { type, index } = navigation.getState()
  const isInStack = type === 'stack'
  return (
    <View style={[styles.screen, isInStack && { paddingBottom: insets.bottom }]}>
      {header ?? (
        <Header onBack={isInStack && index > 0 ? navigation.goBack : undefined} {...headerProps} />
      )}
      <View style={styles.content}>
        {isScrollable ? (
          <ScrollView contentContainerStyle={styles.scrolled} keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
        ) : (
          children
        )}
        <ToastOutlet style={styles.toast} />
      </View>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  )
}

const createStyles = ({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flex: 1 },
  scrolled: { flexGrow: 1, paddingBottom: spacing.two },
  toast: { position: 'absolute', left: spacing.one, right: spacing.one, bottom: spacing.one },
  footer: {
    gap: spacing.one,
    paddingHorizontal: spacing.two,
    paddingVertical: spacing.oneAndHalf,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant
  }
})
