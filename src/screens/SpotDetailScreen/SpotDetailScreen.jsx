import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { useReportingDispatch, useRouteRecord } from '../../hooks'
import { formatClusterName, formatSpotName } from '../../i18n'
import {
  selectClusterById,
  selectSpotById,
  SPOT_STATUSES,
  TEXT_LIMITS,
  updateSpot
} from '../../store'
import { useStyles } from '../../styles'
import { Button, Screen, SegmentedControl } from '../../ui'
import { NoteRow } from '../components/NoteRow'
import { CoordinatesRow } from './components/CoordinatesRow'
import { DeleteSpotDialog } from './components/DeleteSpotDialog'
import { FindStrip } from './components/FindStrip'
import { NavigationPanel } from './components/NavigationPanel'
import { RenameSpotDialog } from './components/RenameSpotDialog'
import { SeasonHistory } from './components/SeasonHistory'

export function SpotDetailScreen({ navigation, route }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const dispatch = useDispatch()
  const dispatchReporting = useReportingDispatch()
  const spot = useRouteRecord(selectSpotById, route.params.spotId)
  const cluster = useSelector(state => selectClusterById(state, spot?.clusterId))
  const [dialog, setDialog] = useState(null)
  if (!spot) return <Screen />

  const closeDialog = () => setDialog(null)
  const logVisit = () => navigation.navigate('Visit', { spotId: spot.id })

  return (
    <Screen
      title={formatSpotName(spot)}
      subtitle={cluster && formatClusterName(cluster)}
      actions={[
        {
          icon: 'pencil-outline',
          label: t('spotDetail.rename.title'),
          onPress: () => setDialog('rename')
        },
        {
          icon: 'delete-outline',
          label: t('spotDetail.delete.action'),
          onPress: () => setDialog('delete')
        }
      ]}
      footer={<Button icon="plus" label={t('visits.log')} onPress={logVisit} />}
    >
      <NavigationPanel spot={spot} />
      <SegmentedControl
        label={t('spotDetail.status')}
        options={SPOT_STATUSES.map(value => ({ value, label: t(`spots.statuses.${value}`) }))}
        value={spot.status}
        onChange={status => dispatchReporting(updateSpot(spot.id, { status }))}
        style={styles.status}
      />
      <CoordinatesRow spot={spot} />
      <NoteRow
        {...t('spotDetail.notes', { returnObjects: true })}
        value={spot.notes}
        limit={TEXT_LIMITS.spotNotes}
        onSave={notes => dispatch(updateSpot(spot.id, { notes }))}
      />
      <FindStrip spotId={spot.id} />
      <SeasonHistory spotId={spot.id} />
      {dialog === 'rename' && <RenameSpotDialog spot={spot} onClose={closeDialog} />}
      {dialog === 'delete' && <DeleteSpotDialog spot={spot} onClose={closeDialog} />}
    </Screen>
  )
}

const createStyles = ({ spacing }) => ({
  status: { marginHorizontal: spacing.two, marginTop: spacing.two, marginBottom: spacing.half }
})
