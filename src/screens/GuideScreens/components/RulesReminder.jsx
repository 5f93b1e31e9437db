import { useTranslation } from 'react-i18next'

import { Callout } from '../../../ui'

export function RulesReminder() {
  const { t } = useTranslation()
  return (
    <Callout
      tone="warning"
      icon="scale-balance"
      title={t('guide.rules.reminder.title')}
      message={t('guide.rules.reminder.message')}
    />
  )
}
