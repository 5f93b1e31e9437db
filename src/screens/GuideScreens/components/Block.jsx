import { View } from 'react-native'

import { useStyles } from '../../../styles'

/** Insets content that is not a full-width row, and spaces its children. */
export function Block({ style, children }) {
  const styles = useStyles(createStyles)
  return <View style={[styles.block, style]}>{children}</View>
}

const createStyles = ({ spacing }) => ({
  block: { gap: spacing.oneAndHalf, paddingHorizontal: spacing.two, paddingTop: spacing.oneAndHalf }
})
