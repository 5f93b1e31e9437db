import { View } from 'react-native'

import { useStyles } from '../styles'
import { Text } from './Text'
import { Touchable } from './Touchable'

/** One choice among `options`, a list of `{ value, label }`. Segments stack at large font scales. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const styles = useStyles(createStyles)
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option, index) => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, index > 0 && styles.divider, isSelected && styles.selected]}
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

const createStyles = ({ colors, spacing, sizes, radii, isLargeText }) => ({
  group: {
    flexDirection: isLargeText ? 'column' : 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.large,
    borderColor: colors.outline
  },
  segment: {
    flexGrow: 1,
    flexBasis: isLargeText ? 'auto' : 0,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.half,
    borderColor: colors.outline
  },
  divider: isLargeText ? { borderTopWidth: 1 } : { borderLeftWidth: 1 },
  selected: { backgroundColor: colors.primaryContainer }
})
