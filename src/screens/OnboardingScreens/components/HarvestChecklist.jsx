import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { Icon, Text } from '../../../ui'

const ITEM_ICONS = {
  expert: 'account-check',
  structure: 'leaf',
  lookalikes: 'compare-horizontal',
  rules: 'scale-balance',
  doubt: 'hand-back-left',
  replant: 'seed'
}

export function HarvestChecklist() {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  return (
    <View style={styles.checklist}>
      <Text variant="labelSmall" color="primary" role="heading">
        {t('onboarding.notice.checklistTitle')}
      </Text>
      {Object.entries(ITEM_ICONS).map(([item, icon]) => (
        <View key={item} style={styles.item}>
          <Icon name={icon} color="primary" />
          <Text style={styles.text}>{t(`guide.checklist.items.${item}.title`)}</Text>
        </View>
      ))}
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  checklist: { gap: spacing.oneAndHalf, marginTop: spacing.one },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.oneAndHalf },
  text: { flex: 1 }
})
