import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { useFocusedSelector } from '../../hooks'
import { selectFindsByTime } from '../../store'
import { Screen } from '../../ui'
import { EmptyLog } from '../components/EmptyLog'
import { LogGate } from '../components/LogGate'
import { FindList } from './components/FindList'

export function FindLogScreen() {
  const { t } = useTranslation()
  const finds = useFocusedSelector(selectFindsByTime)
  const confirmedCount = useMemo(
    () => finds.filter(find => find.verdict === 'confirmed').length,
    [finds]
  )
  const subtitle = t(finds.length > 0 ? 'finds.subtitle' : 'finds.emptySubtitle', {
    finds: t('common.counts.finds', { count: finds.length }),
    confirmedCount
  })

  return (
    <Screen title={t('finds.title')} subtitle={subtitle} isScrollable={false}>
      <LogGate>
        {finds.length > 0 ? (
          <FindList finds={finds} />
        ) : (
          <EmptyLog
            drawingName="ginsengLeaf"
            title={t('finds.empty')}
            message={t('finds.emptyMessage')}
          />
        )}
      </LogGate>
    </Screen>
  )
}
