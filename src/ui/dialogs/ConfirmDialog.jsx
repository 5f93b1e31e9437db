import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { getErrorMessage } from '../../i18n'
import { Dialog } from './Dialog'

/**
 * A dialog with Cancel and one action. It awaits `onConfirm` and then calls `onClose`, unless the
 * result is `{ shouldStayOpen: true }`. If `onConfirm` rejects, it stays open and shows the error.
 */
export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isConfirmDisabled = false,
  onConfirm,
  onClose,
  onCancel = onClose,
  ...props
}) {
  const { t } = useTranslation()
  const [isPending, setIsPending] = useState(false)
  const [error, setError] = useState(null)

  async function handleConfirm() {
    setIsPending(true)
    setError(null)
    try {
      const result = await onConfirm()
      if (!result?.shouldStayOpen) onClose()
    } catch (confirmError) {
      setError(confirmError)
    } finally {
      setIsPending(false)
    }
  }

  return (
    <Dialog
      errorMessage={error && getErrorMessage(error)}
      onDismiss={isPending ? undefined : onCancel}
      actions={[
        { label: cancelLabel ?? t('common.cancel'), disabled: isPending, onPress: onCancel },
        {
          label: confirmLabel ?? t('common.ok'),
          mode: isDestructive ? 'destructive' : 'text',
          disabled: isPending || isConfirmDisabled,
          onPress: handleConfirm
        }
      ]}
      {...props}
    />
  )
}
