import Slider from '@react-native-community/slider'
import { View } from 'react-native'

import { formatPercent } from '../../../i18n'
import { useStyles, useTheme } from '../../../styles'
import { Stepper, Text } from '../../../ui'

const STEP = 0.05

const roundToPercent = fraction => Math.round(fraction * 100) / 100

/**
 * Edits a 0–1 `value` between `min` and `max`. The step buttons serve gloved hands and screen
 * readers, so the slider itself is hidden from the latter. `onCommit` follows each completed change.
 */
export function PercentSlider({ label, value, min, max, onChange, onCommit = () => {} }) {
  const styles = useStyles(createStyles)
  const { colors } = useTheme()

  function commitValue(nextValue) {
    onChange(roundToPercent(nextValue))
    onCommit(roundToPercent(nextValue))
  }

  return (
    <View>
      <Stepper
        label={label}
        canDecrease={value > min}
        canIncrease={value < max}
        onStep={direction => commitValue(Math.min(max, Math.max(min, value + direction * STEP)))}
      >
        <Text variant="figureLarge" aria-live="polite">
          {formatPercent(value)}
        </Text>
      </Stepper>
      <View aria-hidden>
        <Slider
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={STEP}
          tapToSeek
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.primary}
          onValueChange={nextValue => onChange(roundToPercent(nextValue))}
          onSlidingComplete={commitValue}
          style={styles.slider}
        />
      </View>
    </View>
  )
}

const createStyles = ({ sizes }) => ({
  slider: { height: sizes.touchTarget }
})
