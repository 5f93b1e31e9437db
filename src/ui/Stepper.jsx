import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../styles'
import { IconButton } from './IconButton'

/** Large minus and plus buttons around `children`. `onStep` receives -1 or 1. */
export function Stepper({
  label,
  canDecrease = true,
  canIncrease = true,
  onStep,
  style,
  children
}) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const buttonProps = { color: 'onPrimaryContainer', style: styles.button }
  return (
    <View style={[styles.stepper, style]}>
      <IconButton
        icon="minus"
        label={t('common.decrease', { label })}
        disabled={!canDecrease}
        onPress={() => onStep(-1)}
        {...buttonProps}
      />
      {children}
      <IconButton
        icon="plus"
        label={t('common.increase', { label })}
        disabled={!canIncrease}
        onPress={() => onStep(1)}
        {...buttonProps}
      />
    </View>
  )
}

const createStyles = ({ colors }) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  button: { width: 56, height: 56, backgroundColor: colors.primaryContainer }
})
