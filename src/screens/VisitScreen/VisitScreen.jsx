import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { shallowEqual, useSelector } from 'react-redux'

import { useReportingDispatch } from '../../hooks'
import { formatSpotName } from '../../i18n'
import {
  createVisitDefaults,
  deleteVisit,
  saveVisit,
  selectSpotById,
  selectVisitById
} from '../../store'
import { Button, DiscardDialog, Screen, useSetToast } from '../../ui'
import { DeleteDialog } from '../components/DeleteDialog'
import { VisitForm } from './components/VisitForm'
import { useDiscardGuard } from './useDiscardGuard'

const flattenDraft = ({ plantCounts, ...fields }) => ({ ...fields, ...plantCounts })

/** Logs a visit to `route.params.spotId`, or edits `route.params.visitId`. */
export function VisitScreen({ navigation, route }) {
  const { spotId, visitId } = route.params
  const { t } = useTranslation()
  const dispatchReporting = useReportingDispatch()
  const setToast = useSetToast()
  const spot = useSelector(state => selectSpotById(state, spotId))
  const visit = useSelector(state => selectVisitById(state, visitId))
  const [initialDraft] = useState(() => visit ?? { ...createVisitDefaults(), spotId })
  const [draft, setDraft] = useState(initialDraft)
  const [saveStatus, setSaveStatus] = useState('editing')
  const [isDeleting, setIsDeleting] = useState(false)

  const isFinished = saveStatus === 'saved' || Boolean(visitId && !visit)
  const hasChanges = !shallowEqual(flattenDraft(draft), flattenDraft(initialDraft))
  const discardDialogProps = useDiscardGuard(hasChanges && !isFinished)

  // An effect, because the guard must be disabled before the screen can close.
  useEffect(() => {
    if (isFinished) navigation.goBack()
  }, [isFinished, navigation])

  async function handleSave() {
    setSaveStatus('saving')
    const isSaved = await dispatchReporting(saveVisit(draft))
    if (isSaved) setToast({ message: t('visits.editor.saved') })
    setSaveStatus(isSaved ? 'saved' : 'editing')
  }

  const deleteAction = {
    icon: 'delete-outline',
    label: t('visits.delete.action'),
    onPress: () => setIsDeleting(true)
  }

  return (
    <Screen
      title={t(visitId ? 'visits.editor.editTitle' : 'visits.log')}
      subtitle={spot && formatSpotName(spot)}
      actions={visitId ? [deleteAction] : []}
      footer={
        <Button
          label={t('visits.editor.save')}
          disabled={saveStatus !== 'editing'}
          onPress={handleSave}
        />
      }
    >
      <VisitForm draft={draft} onChange={changes => setDraft({ ...draft, ...changes })} />
      {discardDialogProps && <DiscardDialog {...discardDialogProps} />}
      {isDeleting && (
        <DeleteDialog
          title={t('visits.delete.title')}
          message={t('visits.delete.message')}
          resultMessage={t('visits.delete.result')}
          createThunk={() => deleteVisit(visitId)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  )
}
