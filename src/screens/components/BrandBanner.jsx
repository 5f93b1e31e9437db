import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../styles'
import { Text } from '../../ui'
import { Logo } from '../../ui/plants'

export function BrandBanner() {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  return (
    <View style={styles.banner}>
      <Logo size={168} />
      <Text variant="display" color="onHeader" role="heading">
        {t('common.appName')}
      </Text>
      <Text variant="subtitle" color="onHeaderVariant" style={styles.tagline}>
        {t('common.tagline')}
      </Text>
    </View>
  )
}

const createStyles = ({ colors, spacing }) => ({
  banner: {
    alignItems: 'center',
    paddingHorizontal: spacing.two,
    paddingBottom: spacing.three,
    backgroundColor: colors.header
  },
  tagline: { textAlign: 'center' }
})
