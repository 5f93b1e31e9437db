import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { Text } from '../../../ui'

/** Short names in two columns, or in one at large font scales. */
export function NameList({ names }) {
  const styles = useStyles(createStyles)
  return (
    <View role="list" style={styles.list}>
      {names.map(name => (
        <View key={name} role="listitem" style={styles.item}>
          <Text>{name}</Text>
        </View>
      ))}
    </View>
  )
}

const createStyles = ({ colors, spacing, radii, isLargeText }) => ({
  list: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingLeft: spacing.two,
    paddingVertical: spacing.oneAndHalf,
    borderRadius: radii.medium,
    backgroundColor: colors.surfaceContainer
  },
  item: { width: isLargeText ? '100%' : '50%', paddingVertical: spacing.half }
})
