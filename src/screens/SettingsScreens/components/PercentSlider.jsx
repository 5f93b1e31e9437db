import Slider from '@react-native-community/slider'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { formatPercent } from '../../../i18n'
import { useStyles, useTheme } from '../../../styles'
import { IconButton, Text } from '../../../ui'

const STEP = 0.05

const roundToPercent = fraction => Math.round(fraction * 100) / 100

/**
 * Edits a 0–1 `value` between `min` and `max`. The step buttons serve gloved hands and screen
 * readers, so the slider itself is hidden from the latter. `onCommit` follows each completed change.
 */
export function PercentSlider({ value, min, max, onChange, onCommit = () => {} }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { colors } = useTheme()

  function commitValue(nextValue) {
    onChange(roundToPercent(nextValue))
    onCommit(roundToPercent(nextValue))
  }

  return (
    <View>
      <View style={styles.stepper}>
        <IconButton
          icon="minus"
          label={t('settings.decrease')}
          color="onPrimaryContainer"
          disabled={value <= min}
          onPress={() => commitValue(Math.max(min, value - STEP))}
          style={styles.stepButton}
        />
        <Text variant="figureLarge" aria-live="polite">
          {formatPercent(value)}
        </Text>
        <IconButton
          icon="plus"
          label={t('settings.increase')}
          color="onPrimaryContainer"
          disabled={value >= max}
          onPress={() => commitValue(Math.min(max, value + STEP))}
          style={styles.stepButton}
        />
      </View>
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

const createStyles = ({ colors, sizes }) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  stepButton: { backgroundColor: colors.primaryContainer },
  slider: { height: sizes.touchTarget }
})
