import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { Icon, IconButton, ListRow } from '../../../ui'

/** A checkbox row, beside a link to the `topic` that explains it, if there is one. */
export function ChecklistItem({ name, topic, isChecked, onToggle }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const navigation = useNavigation()
  return (
    <View style={styles.item}>
      <ListRow
        role="checkbox"
        aria-checked={isChecked}
        left={
          <Icon
            name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={isChecked ? 'primary' : 'onSurfaceVariant'}
            size={28}
          />
        }
        title={t(`guide.checklist.items.${name}.title`)}
        description={t(`guide.checklist.items.${name}.text`)}
        onPress={onToggle}
        style={styles.checkbox}
      />
      {topic && (
        <IconButton
          icon="book-open-variant"
          color="primary"
          label={t('guide.checklist.openTopic', { topic: t(`${topic.keyPrefix}.title`) })}
          onPress={() => navigation.navigate(topic.route)}
        />
      )}
    </View>
  )
}

const createStyles = ({ colors, spacing }) => ({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.half,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant
  },
  checkbox: { flex: 1, paddingRight: spacing.half, borderBottomWidth: 0 }
})
