import { Text as NativeText } from 'react-native'

import { useTheme } from '../styles'

/**
 * Text in a `variant` of the type scale and a `color` of the palette. The theme has already
 * applied the system's font scale.
 */
export function Text({ variant = 'body', color = 'onSurface', style, ...props }) {
  const { typography, colors } = useTheme()
  return (
    <NativeText
      allowFontScaling={false}
      style={[typography[variant], { color: colors[color] }, style]}
      {...props}
    />
  )
}
