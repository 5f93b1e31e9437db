import { useStyles, useTheme } from '../styles'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

// [background color, content color]
const MODE_COLORS = {
  filled: ['primary', 'onPrimary'],
  tonal: ['primaryContainer', 'onPrimaryContainer'],
  text: ['transparent', 'primary'],
  destructive: ['transparent', 'error']
}

/** A button whose `label` wraps at large font scales, where Paper's button truncates it. */
export function Button({ label, icon, mode = 'filled', color, style, ...props }) {
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  const [backgroundColor, modeColor] = MODE_COLORS[mode]
  const contentColor = color ?? modeColor
  return (
    <Touchable
      style={[
        styles.button,
        backgroundColor === 'transparent' && styles.compact,
        { backgroundColor: colors[backgroundColor] },
        style
      ]}
      {...props}
    >
      {icon && <Icon name={icon} size={20} color={contentColor} />}
      <Text variant="label" color={contentColor} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  )
}

const createStyles = ({ spacing, sizes, radii }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.one,
    maxWidth: '100%',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.three,
    paddingVertical: spacing.one,
    borderRadius: radii.large
  },
  compact: { paddingHorizontal: spacing.oneAndHalf },
  label: { flexShrink: 1, textAlign: 'center' }
})
