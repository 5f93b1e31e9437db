import { View } from 'react-native'

import { useStyles, useTheme } from '../../../styles'
import { Text } from '../../../ui'
import { PlantDrawing } from '../../../ui/plants'

/**
 * Two drawings side by side. Each of `items` is `{ drawingName, title, caption }`, and
 * `captionVariant` is the caption's text variant. They stack at large font scales.
 */
export function DrawingPair({ items, captionVariant }) {
  const styles = useStyles(createStyles)
  const { isLargeText } = useTheme()
  return (
    <View style={styles.pair}>
      {items.map(({ drawingName, title, caption }) => (
        <View key={drawingName} accessible style={styles.tile}>
          <PlantDrawing name={drawingName} size={isLargeText ? 140 : '100%'} />
          <Text variant={isLargeText ? 'label' : 'title'} style={styles.title}>
            {title}
          </Text>
          <Text variant={captionVariant} color="onSurfaceVariant" style={styles.caption}>
            {caption}
          </Text>
        </View>
      ))}
    </View>
  )
}

const createStyles = ({ colors, spacing, radii, isLargeText }) => ({
  pair: { flexDirection: isLargeText ? 'column' : 'row', gap: spacing.one },
  tile: {
    flex: isLargeText ? undefined : 1,
    alignItems: 'center',
    paddingHorizontal: spacing.one,
    paddingVertical: spacing.oneAndHalf,
    borderRadius: radii.medium,
    backgroundColor: colors.surfaceContainer
  },
  title: { marginTop: spacing.one, textAlign: 'center' },
  caption: { textAlign: 'center' }
})
