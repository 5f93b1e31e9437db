import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { setContribution } from '../../../store'
import { Callout, ConfirmDialog, Text } from '../../../ui'

export function ConsentDialog({ onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  return (
    <ConfirmDialog
      title={t('settings.consent.title')}
      message={t('settings.consent.sent')}
      confirmLabel={t('settings.consent.accept')}
      onConfirm={() => dispatch(setContribution(true))}
      onClose={onClose}
    >
      <Callout tone="warning" icon="eye" message={t('settings.consent.surroundings')} />
      <Text color="onSurfaceVariant">{t('settings.consent.removed')}</Text>
      <Text color="onSurfaceVariant">{t('settings.consent.withdrawal')}</Text>
    </ConfirmDialog>
  )
}
