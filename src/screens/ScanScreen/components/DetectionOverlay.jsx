import { View } from 'react-native'

import { formatPercent } from '../../../i18n'
import { useStyles } from '../../../styles'
import { Text } from '../../../ui'
import { useFeedValue } from '../hooks/useFeedValue'

/** Draws the boxes, whose coordinates are fractions of the preview that this view covers. */
export function DetectionOverlay({ feed }) {
  const styles = useStyles(createStyles)
  const boxes = useFeedValue(feed, 'boxes')
  return (
    <View style={styles.overlay}>
      {boxes.map(({ x, y, w, h, score }, index) => (
        <View
          key={index}
          testID="detection-box"
          style={[
            styles.box,
            { left: `${x * 100}%`, top: `${y * 100}%`, width: `${w * 100}%`, height: `${h * 100}%` }
          ]}
        >
          <View style={styles.score}>
            <Text variant="controlLabel" color="onDetection" numberOfLines={1}>
              {formatPercent(score)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  )
}

const createStyles = ({ colors, spacing, radii }) => ({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  box: {
    position: 'absolute',
    borderWidth: 3,
    borderRadius: spacing.two,
    borderColor: colors.detection
  },
  score: {
    position: 'absolute',
    top: -14,
    left: spacing.oneAndHalf,
    paddingHorizontal: spacing.one,
    paddingVertical: spacing.half,
    borderRadius: radii.round,
    backgroundColor: colors.detection
  }
})
