import { TextInput, View } from 'react-native'

import { MAX_VISIT_COUNT } from '../../../store'
import { useStyles } from '../../../styles'
import { Stepper, Text } from '../../../ui'

/** A count that can be stepped or typed. */
export function CountRow({ illustration, label, value, onChange }) {
  const styles = useStyles(createStyles)

  function handleText(text) {
    const count = Number(text.replace(/\D/g, ''))
    if (count <= MAX_VISIT_COUNT) onChange(count)
  }

  return (
    <View style={styles.row}>
      <View style={styles.caption}>
        <View style={styles.illustration}>{illustration}</View>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
      </View>
      <Stepper
        label={label}
        canDecrease={value > 0}
        canIncrease={value < MAX_VISIT_COUNT}
        onStep={direction => onChange(value + direction)}
      >
        <TextInput
          aria-label={label}
          inputMode="numeric"
          selectTextOnFocus
          allowFontScaling={false}
          value={String(value)}
          onChangeText={handleText}
          style={styles.input}
        />
      </Stepper>
    </View>
  )
}

const createStyles = ({ colors, spacing, sizes, typography, isLargeText }) => ({
  row: {
    flexDirection: isLargeText ? 'column' : 'row',
    gap: spacing.half,
    paddingHorizontal: spacing.two,
    paddingVertical: spacing.one,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant
  },
  caption: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.one
  },
  illustration: { width: 48, alignItems: 'center' },
  label: { flex: 1 },
  input: {
    width: typography.figure.fontSize * 3.25,
    minHeight: sizes.touchTarget,
    padding: 0,
    fontFamily: typography.figure.fontFamily,
    fontSize: typography.figure.fontSize * 1.25,
    textAlign: 'center',
    color: colors.onSurface
  }
})
