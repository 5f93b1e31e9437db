import { useTranslation } from 'react-i18next'

import { Screen } from '../../../ui'

/** A screen whose header holds the title and summary of `topic`, one of TOPICS. */
export function TopicScreen({ topic, ...props }) {
  const { t } = useTranslation()
  return (
    <Screen
      title={t(`${topic.keyPrefix}.title`)}
      subtitle={t(`${topic.keyPrefix}.summary`)}
      {...props}
    />
  )
}
