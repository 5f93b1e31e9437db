import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { exceedsLimit, TextField } from '../TextField'
import { ConfirmDialog } from './ConfirmDialog'
import { DiscardDialog } from './DiscardDialog'

/**
 * Edits one text in a draft, and passes it to `onSave`. `getErrorMessage(text)` may return a reason
 * to refuse it. Other props go to the `TextField`.
 */
export function TextDialog({
  title,
  initialValue,
  limit,
  getErrorMessage,
  onSave,
  onClose,
  ...fieldProps
}) {
  const { t } = useTranslation()
  const [draft, setDraft] = useState(initialValue)
  const [isDiscarding, setIsDiscarding] = useState(false)
  const errorMessage = getErrorMessage?.(draft.trim())

  if (isDiscarding) {
    return <DiscardDialog onDiscard={onClose} onKeepEditing={() => setIsDiscarding(false)} />
  }
  return (
    <ConfirmDialog
      title={title}
      confirmLabel={t('common.save')}
      isConfirmDisabled={exceedsLimit(draft, limit) || Boolean(errorMessage)}
      onConfirm={() => onSave(draft.trim())}
      onCancel={draft === initialValue ? onClose : () => setIsDiscarding(true)}
      onClose={onClose}
    >
      <TextField
        autoFocus
        value={draft}
        onChangeText={setDraft}
        limit={limit}
        errorMessage={errorMessage}
        {...fieldProps}
      />
    </ConfirmDialog>
  )
}
