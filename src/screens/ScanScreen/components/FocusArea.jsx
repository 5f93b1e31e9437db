import { useEffect, useState } from 'react'
import { View } from 'react-native'

import { useStyles } from '../../../styles'

const INDICATOR_SIZE = 72
const INDICATOR_DURATION_MS = 1200

/** Covers the preview, passes a tapped point to `onFocus`, and marks it briefly. */
export function FocusArea({ onFocus }) {
  const styles = useStyles(createStyles)
  const [point, setPoint] = useState(null)

  useEffect(() => {
    if (!point) return
    const timer = setTimeout(() => setPoint(null), INDICATOR_DURATION_MS)
    return () => clearTimeout(timer)
  }, [point])

  function handleRelease({ nativeEvent }) {
    const tappedPoint = { x: nativeEvent.locationX, y: nativeEvent.locationY }
    setPoint(tappedPoint)
    onFocus(tappedPoint)
  }

  return (
    <View
      testID="focus-area"
      style={styles.area}
      onStartShouldSetResponder={() => true}
      onResponderRelease={handleRelease}
    >
      {point && (
        <View
          testID="focus-indicator"
          style={[styles.indicator, { left: point.x, top: point.y }]}
        />
      )}
    </View>
  )
}

const createStyles = ({ colors, radii }) => ({
  area: { position: 'absolute', inset: 0 },
  indicator: {
    position: 'absolute',
    width: INDICATOR_SIZE,
    height: INDICATOR_SIZE,
    marginLeft: -INDICATOR_SIZE / 2,
    marginTop: -INDICATOR_SIZE / 2,
    borderWidth: 2,
    borderRadius: radii.round,
    borderColor: colors.onCamera,
    boxShadow: `0 0 6px ${colors.cameraScrim}`,
    pointerEvents: 'none'
  }
})
