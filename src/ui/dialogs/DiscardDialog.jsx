import { useTranslation } from 'react-i18next'

import { Dialog } from './Dialog'

/** Asks before unsaved input is lost. */
export function DiscardDialog({ onDiscard, onKeepEditing }) {
  const { t } = useTranslation()
  return (
    <Dialog
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      onDismiss={onKeepEditing}
      actions={[
        { label: t('common.discard.keepEditing'), onPress: onKeepEditing },
        { label: t('common.discard.confirm'), mode: 'destructive', onPress: onDiscard }
      ]}
    />
  )
}
