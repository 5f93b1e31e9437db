import { StyleSheet, View } from 'react-native'
import Svg, { G, Path } from 'react-native-svg'

/**
 * Renders `drawing` at a width of `size`, which defaults to the parent's width. Without
 * `accessibilityLabel` it is decorative.
 */
export function DrawingCanvas({ drawing, size = '100%', accessibilityLabel, children }) {
  const { viewBox, shapes, aspectRatio = 1 } = drawing
  const accessibilityProps = accessibilityLabel
    ? { accessible: true, role: 'img', 'aria-label': accessibilityLabel }
    : { 'aria-hidden': true }

  return (
    <View style={{ width: size, aspectRatio }} {...accessibilityProps}>
      <Svg width="100%" height="100%" viewBox={viewBox} style={StyleSheet.absoluteFill}>
        <G strokeLinecap="round" strokeLinejoin="round">
          {shapes.map((shape, index) => (
            <Path key={index} {...shape} />
          ))}
          {children}
        </G>
      </Svg>
    </View>
  )
}
