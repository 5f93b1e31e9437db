import { View } from 'react-native'
import Svg, { G, Path } from 'react-native-svg'

/** Renders `drawing` at a width of `size`. Without `accessibilityLabel` it is decorative. */
export function DrawingCanvas({ drawing, size, accessibilityLabel, children }) {
  const { viewBox, shapes, aspectRatio = 1 } = drawing
  const accessibilityProps = accessibilityLabel
    ? { accessible: true, role: 'img', 'aria-label': accessibilityLabel }
    : { 'aria-hidden': true }

  return (
    <View {...accessibilityProps}>
      <Svg width={size} height={size / aspectRatio} viewBox={viewBox}>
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
