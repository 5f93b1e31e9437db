import { useTranslation } from 'react-i18next'

import { SPOT_STATUSES } from '../../../store'
import { useStyles } from '../../../styles'
import { Callout, ChipBar, SegmentedControl } from '../../../ui'

const SORTS = ['distance', 'recency']

export function ListControls({ sort, filters, lacksOrigin, onChangeSort, onChangeFilters }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const unvisitedChip = {
    label: t('spots.notVisited'),
    isSelected: filters.isUnvisitedOnly,
    onPress: () => onChangeFilters({ isUnvisitedOnly: !filters.isUnvisitedOnly })
  }
  const statusChips = SPOT_STATUSES.map(status => ({
    label: t(`spots.statuses.${status}`),
    isSelected: filters.status === status,
    onPress: () => onChangeFilters({ status: filters.status === status ? null : status })
  }))

  return (
    <>
      <SegmentedControl
        label={t('spots.sort')}
        options={SORTS.map(value => ({ value, label: t(`spots.sorts.${value}`) }))}
        value={sort}
        onChange={onChangeSort}
        style={styles.sort}
      />
      <ChipBar chips={[unvisitedChip, ...statusChips]} />
      {lacksOrigin && (
        <Callout
          tone="info"
          icon="crosshairs-off"
          message={t('spots.noFix')}
          style={styles.noFix}
        />
      )}
    </>
  )
}

const createStyles = ({ spacing }) => ({
  sort: { marginHorizontal: spacing.two, marginTop: spacing.oneAndHalf },
  noFix: { marginHorizontal: spacing.two, marginBottom: spacing.oneAndHalf }
})
