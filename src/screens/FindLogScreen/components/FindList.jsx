import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { formatDay } from '../../../i18n'
import { FIND_VERDICTS } from '../../../store'
import { useStyles } from '../../../styles'
import { ChipBar, SectionHeader } from '../../../ui'
import { NoMatch } from '../../components/NoMatch'
import { RecordList } from '../../components/RecordList'
import { listFindRows } from '../listFindRows'
import { FindRow } from './FindRow'

export function FindList({ finds }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const [verdict, setVerdict] = useState(null)
  const rows = useMemo(
    () => listFindRows(verdict ? finds.filter(find => find.verdict === verdict) : finds),
    [finds, verdict]
  )
  const chips = FIND_VERDICTS.map(value => ({
    label: t(`common.verdicts.${value}`),
    isSelected: value === verdict,
    onPress: () => setVerdict(value === verdict ? null : value)
  }))

  const renderRow = row =>
    row.type === 'day' ? (
      <SectionHeader title={formatDay(row.key)} style={styles.day} />
    ) : (
      <FindRow find={row.find} />
    )

  return (
    <RecordList
      rows={rows}
      renderRow={renderRow}
      ListHeaderComponent={<ChipBar chips={chips} />}
      ListHeaderComponentStyle={styles.filters}
      ListEmptyComponent={
        <NoMatch
          icon="image-search"
          title={t('finds.noMatch')}
          onClearFilters={() => setVerdict(null)}
        />
      }
    />
  )
}

const createStyles = ({ spacing }) => ({
  filters: { marginTop: spacing.half, marginBottom: -spacing.one },
  day: { paddingTop: spacing.two, paddingBottom: 0 }
})
