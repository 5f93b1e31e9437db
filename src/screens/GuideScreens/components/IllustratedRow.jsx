import { View } from 'react-native'

import { useStyles, useTheme } from '../../../styles'
import { ListRow, Text } from '../../../ui'
import { PlantDrawing } from '../../../ui/plants'

/** A ListRow led by a drawing, which moves above the text at large font scales. */
export function IllustratedRow({
  drawingName,
  drawingSize = 68,
  title,
  badge,
  description,
  ...props
}) {
  const styles = useStyles(createStyles)
  const { isLargeText } = useTheme()
  const drawing = (
    <View style={styles.drawing}>
      <PlantDrawing name={drawingName} size={drawingSize} />
    </View>
  )
  return (
    <ListRow left={isLargeText ? null : drawing} {...props}>
      {isLargeText && drawing}
      <View style={styles.heading}>
        <Text variant="label" style={styles.title}>
          {title}
        </Text>
        {badge && <View style={styles.badge}>{badge}</View>}
      </View>
      <Text variant="bodySmall" color="onSurfaceVariant">
        {description}
      </Text>
    </ListRow>
  )
}

const createStyles = ({ colors, spacing, radii, isLargeText }) => ({
  drawing: {
    alignSelf: isLargeText ? 'flex-start' : 'center',
    marginBottom: isLargeText ? spacing.half : 0,
    padding: spacing.half,
    borderRadius: radii.medium,
    backgroundColor: colors.surfaceContainer
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.one,
    rowGap: spacing.half / 2
  },
  title: { maxWidth: '100%' },
  badge: { maxWidth: '100%' }
})
