import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static'

import { useTheme } from '../styles'

/** A decorative Material Design icon in a `color` of the palette. */
export function Icon({ name, size = 24, color = 'onSurfaceVariant', style }) {
  const { colors } = useTheme()
  return (
    <MaterialDesignIcons name={name} size={size} color={colors[color]} style={style} aria-hidden />
  )
}
