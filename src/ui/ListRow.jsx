import { View } from 'react-native'

import { useStyles } from '../styles'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

/**
 * A ruled row, pressable if it has `onPress`. `left` replaces `icon`, `right` trails the text, and
 * `children` appear below `description`.
 */
export function ListRow({
  icon,
  left,
  title,
  description,
  right,
  isDestructive = false,
  style,
  children,
  ...props
}) {
  const styles = useStyles(createStyles)
  const Container = props.onPress ? Touchable : View
  return (
    <Container style={[styles.row, style]} {...props}>
      {left ?? (icon && <Icon name={icon} color={isDestructive ? 'error' : 'onSurfaceVariant'} />)}
      <View style={styles.texts}>
        {Boolean(title) && (
          <Text variant="label" color={isDestructive ? 'error' : 'onSurface'}>
            {title}
          </Text>
        )}
        {Boolean(description) && (
          <Text variant="bodySmall" color="onSurfaceVariant">
            {description}
          </Text>
        )}
        {children}
      </View>
      {right}
    </Container>
  )
}

const createStyles = ({ colors, spacing, sizes }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.two,
    minHeight: sizes.row,
    paddingHorizontal: spacing.two,
    paddingVertical: spacing.oneAndHalf,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant
  },
  texts: { flex: 1, gap: spacing.half / 2 }
})
