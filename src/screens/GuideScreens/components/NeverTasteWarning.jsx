import { useTranslation } from 'react-i18next'

import { Callout } from '../../../ui'

export function NeverTasteWarning() {
  const { t } = useTranslation()
  return (
    <Callout
      tone="error"
      icon="skull-crossbones"
      title={t('guide.neverTaste.title')}
      message={t('guide.neverTaste.message')}
    />
  )
}
