import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { formatDate, formatDay } from '../../../i18n'
import { selectVisitsBySpotId, TEXT_LIMITS } from '../../../store'
import { useStyles } from '../../../styles'
import { Button, Icon, SectionHeader } from '../../../ui'
import { PlantDrawing } from '../../../ui/plants'
import { DialogRow } from '../../components/DialogRow'
import { NoteRow } from '../../components/NoteRow'
import { CountRow } from './CountRow'
import { DateDialog } from './DateDialog'

const WORK_ICONS = { rootsDug: 'shovel', seedsPlanted: 'seed' }

export function VisitForm({ draft, onChange }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const lastVisit = useSelector(state => selectVisitsBySpotId(state, draft.spotId)[0])
  const { plantCounts } = draft

  return (
    <>
      <DialogRow
        icon="calendar"
        title={t('visits.editor.date')}
        description={formatDay(draft.date)}
        right={<Icon name="pencil-outline" size={20} />}
        dialog={DateDialog}
        dialogProps={{ initialDate: draft.date, onSave: date => onChange({ date }) }}
      />
      <SectionHeader title={t('visits.editor.plants')} style={styles.heading} />
      {Object.keys(plantCounts).map(name => (
        <CountRow
          key={name}
          illustration={<PlantDrawing name={name} size={48} />}
          label={t(`visits.editor.${name}`)}
          value={plantCounts[name]}
          onChange={count => onChange({ plantCounts: { ...plantCounts, [name]: count } })}
        />
      ))}
      {!draft.id && lastVisit && (
        <Button
          mode="text"
          icon="history"
          label={t('visits.editor.copyLast', { date: formatDate(lastVisit.date) })}
          onPress={() => onChange({ plantCounts: lastVisit.plantCounts })}
        />
      )}
      <SectionHeader title={t('visits.editor.work')} style={styles.heading} />
      {Object.entries(WORK_ICONS).map(([name, icon]) => (
        <CountRow
          key={name}
          illustration={<Icon name={icon} size={28} />}
          label={t(`visits.editor.${name}`)}
          value={draft[name]}
          onChange={count => onChange({ [name]: count })}
        />
      ))}
      <NoteRow
        {...t('finds.note', { returnObjects: true })}
        value={draft.note}
        limit={TEXT_LIMITS.visitNote}
        onSave={note => onChange({ note })}
      />
    </>
  )
}

const createStyles = ({ spacing }) => ({
  heading: { paddingTop: spacing.two }
})
