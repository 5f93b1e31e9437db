import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { Text, Touchable } from '../../../ui'

/** A large link to `topic` with its illustration in `children`. */
export function TopicCard({ topic, children }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const navigation = useNavigation()
  return (
    <Touchable style={styles.card} onPress={() => navigation.navigate(topic.route)}>
      <View style={styles.illustration}>{children}</View>
      <Text variant="title" style={styles.text}>
        {t(`${topic.keyPrefix}.title`)}
      </Text>
      <Text variant="bodySmall" color="onSurfaceVariant" style={styles.text}>
        {t(`${topic.keyPrefix}.summary`)}
      </Text>
    </Touchable>
  )
}

const createStyles = ({ colors, spacing, radii, isLargeText }) => ({
  card: {
    flex: isLargeText ? undefined : 1,
    alignItems: 'center',
    padding: spacing.oneAndHalf,
    borderRadius: radii.medium,
    backgroundColor: colors.surfaceContainer
  },
  illustration: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    width: '100%',
    maxWidth: 140,
    marginBottom: spacing.one
  },
  text: { textAlign: 'center' }
})
