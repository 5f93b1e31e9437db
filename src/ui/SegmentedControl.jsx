import { View } from 'react-native'

import { useStyles, useTheme } from '../styles'
import { Text } from './Text'
import { Touchable } from './Touchable'

// Above this font scale, three or four labels do not fit across a narrow phone.
const MAX_INLINE_FONT_SCALE = 1.1

/** One choice among `options`, a list of `{ value, label }`. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const styles = useStyles(createStyles)
  const isStacked = useTheme().fontScale > MAX_INLINE_FONT_SCALE && options.length > 2
  const dividerStyle = isStacked ? styles.topDivider : styles.leftDivider
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, !isStacked && styles.inlineGroup, style]}
    >
      {options.map((option, index) => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              !isStacked && styles.inlineSegment,
              index > 0 && dividerStyle,
              isSelected && styles.selected
            ]}
          >
            <Text variant="labelSmall" color={isSelected ? 'onPrimaryContainer' : 'onSurface'}>
              {option.label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const createStyles = ({ colors, spacing, sizes, radii }) => ({
  group: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.large,
    borderColor: colors.outline
  },
  segment: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.half,
    borderColor: colors.outline
  },
  inlineGroup: { flexDirection: 'row' },
  inlineSegment: { flex: 1 },
  topDivider: { borderTopWidth: 1 },
  leftDivider: { borderLeftWidth: 1 },
  selected: { backgroundColor: colors.primaryContainer }
})
