import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { ConfirmDialog, useSetToast } from '../../ui'

/** Confirms a deletion, dispatches `createThunk()`, and then shows `resultMessage` in a toast. */
export function DeleteDialog({ createThunk, resultMessage, ...props }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const setToast = useSetToast()

  async function handleConfirm() {
    await dispatch(createThunk())
    setToast({ message: resultMessage })
  }

  return (
    <ConfirmDialog
      isDestructive
      confirmLabel={t('common.delete')}
      onConfirm={handleConfirm}
      {...props}
    />
  )
}
