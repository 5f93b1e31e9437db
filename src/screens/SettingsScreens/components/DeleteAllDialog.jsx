import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { deleteAllData, selectFindsByTime, selectLogStatus, selectSpotCount } from '../../../store'
import { Callout, ConfirmDialog, Text, useSetToast } from '../../../ui'

export function DeleteAllDialog({ onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const setToast = useSetToast()
  const areCountsKnown = useSelector(selectLogStatus) === 'ready'
  const spotCount = useSelector(selectSpotCount)
  const finds = useSelector(selectFindsByTime)
  const privatePhotoCount = finds.filter(find => find.localPhotoPath).length

  async function deleteData() {
    await dispatch(deleteAllData())
    setToast({ message: t('settings.deleteAll.result') })
  }

  return (
    <ConfirmDialog
      isDestructive
      title={t('settings.deleteAll.question')}
      message={t(`settings.deleteAll.${areCountsKnown ? 'message' : 'messageWithoutCounts'}`, {
        spots: t('settings.deleteAll.spots', { count: spotCount }),
        finds: t('settings.deleteAll.finds', { count: finds.length })
      })}
      confirmLabel={t('settings.deleteAll.confirm')}
      onConfirm={deleteData}
      onClose={onClose}
    >
      <Text color="onSurfaceVariant">{t('settings.deleteAll.library')}</Text>
      {privatePhotoCount > 0 && (
        <Callout
          tone="error"
          icon="alert"
          message={t('settings.deleteAll.onlyCopies', { count: privatePhotoCount })}
        />
      )}
    </ConfirmDialog>
  )
}
