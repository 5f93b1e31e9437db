import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useFocusedSelector, usePositionWatch } from '../../../hooks'
import { Screen } from '../../../ui'
import { EmptyLog } from '../../components/EmptyLog'
import { LogGate } from '../../components/LogGate'
import { NO_FILTERS } from '../listRows'
import { selectAreas } from '../selectAreas'
import { SearchField } from './SearchField'
import { SpotList } from './SpotList'

/** A screen that lists all spots by area, with search, sorting and filters. */
export function SpotBrowser({ title, subtitle, onSelectSpot }) {
  const { t } = useTranslation()
  const areas = useFocusedSelector(selectAreas)
  const [filters, setFilters] = useState(NO_FILTERS)
  const [isSearching, setIsSearching] = useState(false)
  usePositionWatch()

  const updateFilters = changes => setFilters({ ...filters, ...changes })
  const searchAction = {
    icon: isSearching ? 'close' : 'magnify',
    label: t(isSearching ? 'spots.closeSearch' : 'spots.search'),
    onPress() {
      setIsSearching(!isSearching)
      updateFilters({ query: '' })
    }
  }

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      actions={areas.length > 0 ? [searchAction] : []}
      isScrollable={false}
    >
      <LogGate>
        {areas.length === 0 ? (
          <EmptyLog
            drawingName="ginsengFromAbove"
            title={t('spots.empty')}
            message={t('spots.emptyMessage')}
          />
        ) : (
          <>
            {isSearching && (
              <SearchField value={filters.query} onChange={query => updateFilters({ query })} />
            )}
            <SpotList
              areas={areas}
              filters={filters}
              onChangeFilters={updateFilters}
              onSelectSpot={onSelectSpot}
            />
          </>
        )}
      </LogGate>
    </Screen>
  )
}
