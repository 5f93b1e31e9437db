import { ScrollView, View } from 'react-native'

import { useStyles } from '../styles'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

/** A scrolling row of filters. `chips` is a list of `{ label, isSelected, onPress }`. */
export function ChipBar({ chips }) {
  const styles = useStyles(createStyles)
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {chips.map(({ label, isSelected, onPress }) => (
        <Touchable
          key={label}
          role="checkbox"
          aria-checked={isSelected}
          onPress={onPress}
          style={styles.target}
        >
          <View style={[styles.chip, isSelected && styles.selected]}>
            {isSelected && <Icon name="check" size={18} color="onPrimaryContainer" />}
            <Text
              variant="labelSmall"
              color={isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant'}
            >
              {label}
            </Text>
          </View>
        </Touchable>
      ))}
    </ScrollView>
  )
}

const createStyles = ({ colors, spacing, sizes }) => ({
  bar: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.one, paddingHorizontal: spacing.two, paddingVertical: spacing.half },
  target: { justifyContent: 'center', minHeight: sizes.touchTarget },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.half,
    paddingHorizontal: spacing.oneAndHalf,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: spacing.one,
    borderColor: colors.outline
  },
  selected: { borderColor: colors.primaryContainer, backgroundColor: colors.primaryContainer }
})
