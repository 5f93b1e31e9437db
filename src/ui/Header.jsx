import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStyles } from '../styles'
import { IconButton } from './IconButton'
import { Text } from './Text'

/** The colored header. `actions` is a list of `{ icon, label, onPress }`. */
export function Header({ title, subtitle, onBack, actions = [] }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      {onBack && (
        <IconButton icon="arrow-left" label={t('common.back')} color="onHeader" onPress={onBack} />
      )}
      <View style={[styles.titles, onBack && styles.titlesAfterBack]}>
        <Text variant="headline" color="onHeader" role="heading" numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="subtitle" color="onHeaderVariant" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions.map(action => (
        <IconButton key={action.icon} color="onHeader" {...action} />
      ))}
    </View>
  )
}

const createStyles = ({ colors, spacing, sizes }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.half,
    backgroundColor: colors.header
  },
  titles: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.row + spacing.one,
    padding: spacing.oneAndHalf
  },
  titlesAfterBack: { paddingLeft: spacing.half, paddingRight: 0 }
})
