import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { Icon, ListRow } from '../../../ui'

export function TopicRow({ topic }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <ListRow
      left={<Icon name={topic.icon} color="primary" />}
      title={t(`${topic.keyPrefix}.title`)}
      description={t(`${topic.keyPrefix}.summary`)}
      right={<Icon name="chevron-right" />}
      onPress={() => navigation.navigate(topic.route)}
    />
  )
}
