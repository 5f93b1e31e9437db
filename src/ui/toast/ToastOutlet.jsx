import { useIsFocused } from '@react-navigation/native'
import { View } from 'react-native'
import { Directions, GestureDetector, useFlingGesture } from 'react-native-gesture-handler'

import { DarkThemeProvider, useStyles } from '../../styles'
import { Badge } from '../Badge'
import { Button } from '../Button'
import { Icon } from '../Icon'
import { Text } from '../Text'
import { useCurrentToast, useSetToast } from './ToastProvider'

/** Shows the current toast while the enclosing screen has focus, and `placeholder` otherwise. */
export function ToastOutlet({ placeholder = null, style }) {
  const toast = useCurrentToast()
  const isFocused = useIsFocused()
  if (!toast || !isFocused) return placeholder
  return (
    <DarkThemeProvider>
      <Toast {...toast} style={style} />
    </DarkThemeProvider>
  )
}

function Toast({ message, detail, icon, isError = false, badge, action, style }) {
  const styles = useStyles(createStyles)
  const setToast = useSetToast()
  const dismissGesture = useFlingGesture({
    direction: Directions.LEFT | Directions.RIGHT,
    runOnJS: true,
    onActivate: () => setToast(null)
  })

  function handleAction() {
    setToast(null)
    action.onPress()
  }

  return (
    <GestureDetector gesture={dismissGesture}>
      <View style={[styles.toast, style]}>
        <Icon
          name={icon ?? (isError ? 'alert-circle' : 'check-circle')}
          color={isError ? 'error' : 'primary'}
        />
        <View style={styles.texts}>
          <Text color="onCamera">{message}</Text>
          {detail && (
            <Text variant="bodySmall" color="onSurfaceVariant">
              {detail}
            </Text>
          )}
          {badge && <Badge label={badge} tone="error" />}
        </View>
        {action && (
          <Button mode="text" label={action.label} onPress={handleAction} style={styles.action} />
        )}
      </View>
    </GestureDetector>
  )
}

const createStyles = ({ colors, spacing, radii, isLargeText }) => ({
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.oneAndHalf,
    paddingLeft: spacing.two,
    paddingRight: spacing.one,
    borderWidth: 1,
    borderRadius: radii.medium,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surfaceDialog
  },
  texts: {
    flex: 1,
    minWidth: isLargeText ? '80%' : '55%',
    gap: spacing.half,
    paddingVertical: spacing.two
  },
  action: { marginLeft: 'auto' }
})
