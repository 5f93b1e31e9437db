import { Pressable } from 'react-native'

import { useStyles } from '../styles'

/** The base of every control: a pressable area that dims while pressed or disabled. */
export function Touchable({ role = 'button', disabled, style, ...props }) {
  const styles = useStyles(createStyles)
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  )
}

const createStyles = () => ({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 }
})
