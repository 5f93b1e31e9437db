import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { Button } from '../../../ui'
import { NoMatch } from '../../components/NoMatch'
import { RecordList } from '../../components/RecordList'
import { listRows, NO_FILTERS, sortAreas } from '../listRows'
import { useSortOrigin } from '../useSortOrigin'
import { AreaRow } from './AreaRow'
import { HeadingProvider } from './HeadingProvider'
import { ListControls } from './ListControls'
import { RenameAreaDialog } from './RenameAreaDialog'
import { SpotRow } from './SpotRow'

export function SpotList({ areas, filters, onChangeFilters, onSelectSpot }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const [sort, setSort] = useState('distance')
  const [renamedCluster, setRenamedCluster] = useState(null)
  const { origin, isOutdated, refreshOrigin, lockOrigin } = useSortOrigin()
  const isByDistance = sort === 'distance'
  const sortOrigin = isByDistance ? origin : null
  const sortedAreas = useMemo(() => sortAreas(areas, sortOrigin), [areas, sortOrigin])
  const rows = useMemo(() => listRows(sortedAreas, filters), [sortedAreas, filters])

  const renderRow = row =>
    row.type === 'area' ? (
      <AreaRow row={row} onRename={setRenamedCluster} />
    ) : (
      <SpotRow row={row} onPress={onSelectSpot} />
    )

  return (
    <View testID="spot-list" style={styles.list} onTouchStart={lockOrigin}>
      <HeadingProvider>
        <RecordList
          rows={rows}
          renderRow={renderRow}
          ListHeaderComponent={
            <ListControls
              sort={sort}
              filters={filters}
              lacksOrigin={isByDistance && !origin}
              onChangeSort={setSort}
              onChangeFilters={onChangeFilters}
            />
          }
          ListEmptyComponent={
            <NoMatch
              icon="map-marker-question"
              title={t('spots.noMatch')}
              onClearFilters={() => onChangeFilters(NO_FILTERS)}
            />
          }
        />
      </HeadingProvider>
      {isByDistance && isOutdated && (
        <Button
          icon="sort"
          label={t('spots.sortFromHere')}
          onPress={refreshOrigin}
          style={styles.refresh}
        />
      )}
      {renamedCluster && (
        <RenameAreaDialog cluster={renamedCluster} onClose={() => setRenamedCluster(null)} />
      )}
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  list: { flex: 1 },
  refresh: { position: 'absolute', bottom: spacing.two, alignSelf: 'center' }
})
