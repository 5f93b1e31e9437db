import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { Text, Touchable } from '../../../ui'

/** One column of the control panel: a disc above its caption, pressable as a whole. */
export function ScanControl({ caption, discStyle, children, ...props }) {
  const styles = useStyles(createStyles)
  return (
    <Touchable style={styles.control} {...props}>
      <View style={[styles.disc, discStyle]}>{children}</View>
      <Text variant="controlLabel" color="onCamera" numberOfLines={1}>
        {caption}
      </Text>
    </Touchable>
  )
}

const createStyles = ({ spacing, sizes, radii }) => ({
  control: { flex: 1, alignItems: 'center', gap: spacing.half },
  disc: {
    width: sizes.primaryControl,
    height: sizes.primaryControl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round
  }
})
