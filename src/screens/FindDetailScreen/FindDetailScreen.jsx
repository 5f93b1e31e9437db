import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { useReportingDispatch, useRouteRecord } from '../../hooks'
import { formatDay, formatPercent, formatTime } from '../../i18n'
import { deleteFind, FIND_VERDICTS, selectFindById, TEXT_LIMITS, updateFind } from '../../store'
import { useStyles } from '../../styles'
import { Button, ListRow, Screen, SectionHeader, SegmentedControl, Text } from '../../ui'
import { DeleteDialog } from '../components/DeleteDialog'
import { NoteRow } from '../components/NoteRow'
import { OnlyCopyWarning } from '../components/OnlyCopyWarning'
import { FindPhoto } from './components/FindPhoto'
import { FindSpotRow } from './components/FindSpotRow'

export function FindDetailScreen({ navigation, route }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const dispatch = useDispatch()
  const dispatchReporting = useReportingDispatch()
  const find = useRouteRecord(selectFindById, route.params.findId)
  const [isDeleting, setIsDeleting] = useState(false)
  if (!find) return <Screen />

  const deleteAction = {
    icon: 'delete-outline',
    label: t('finds.delete.action'),
    onPress: () => setIsDeleting(true)
  }
  const checkPlant = () => navigation.navigate('CheckPlant', { findId: find.id })

  return (
    <Screen
      title={formatTime(find.capturedAt)}
      subtitle={formatDay(find.capturedAt)}
      actions={[deleteAction]}
      footer={<Button icon="leaf" label={t('finds.checkPlant')} onPress={checkPlant} />}
    >
      <FindPhoto find={find} />
      <SectionHeader title={t('finds.verdict')} style={styles.verdictTitle} />
      <SegmentedControl
        label={t('finds.verdict')}
        options={FIND_VERDICTS.map(value => ({ value, label: t(`common.verdicts.${value}`) }))}
        value={find.verdict}
        onChange={verdict => dispatchReporting(updateFind(find.id, { verdict }))}
        style={styles.verdict}
      />
      <FindSpotRow find={find} />
      <NoteRow
        {...t('finds.note', { returnObjects: true })}
        value={find.note}
        limit={TEXT_LIMITS.findNote}
        onSave={note => dispatch(updateFind(find.id, { note }))}
      />
      <ListRow
        icon="line-scan"
        title={t('finds.peakConfidence')}
        description={t(
          find.peakConfidence === null ? 'finds.noPeakExplanation' : 'finds.peakExplanation'
        )}
        right={<Text variant="figure">{formatPercent(find.peakConfidence)}</Text>}
      />
      {isDeleting && (
        <DeleteDialog
          title={t('finds.delete.title')}
          message={t('finds.delete.message')}
          resultMessage={t('finds.delete.result')}
          createThunk={() => deleteFind(find.id)}
          onClose={() => setIsDeleting(false)}
        >
          <OnlyCopyWarning finds={[find]} />
        </DeleteDialog>
      )}
    </Screen>
  )
}

const createStyles = ({ spacing }) => ({
  verdictTitle: { paddingTop: spacing.two },
  verdict: { marginHorizontal: spacing.two, marginVertical: spacing.half }
})
