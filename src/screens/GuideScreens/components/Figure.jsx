import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { LabeledDrawing } from '../../../ui/plants'
import { Block } from './Block'

/** A LabeledDrawing on a tinted panel. `isCropped` extends it to the panel's bottom edge. */
export function Figure({ isCropped = false, ...drawingProps }) {
  const styles = useStyles(createStyles)
  return (
    <Block>
      <View style={[styles.panel, isCropped && styles.cropped]}>
        <View style={styles.drawing}>
          <LabeledDrawing {...drawingProps} />
        </View>
      </View>
    </Block>
  )
}

const createStyles = ({ colors, spacing, radii }) => ({
  panel: {
    alignItems: 'center',
    padding: spacing.one,
    borderRadius: radii.medium,
    backgroundColor: colors.surfaceContainer
  },
  cropped: { paddingBottom: 0 },
  drawing: { width: '100%', maxWidth: 420 }
})
