import { useTranslation } from 'react-i18next'

import { Badge, Text } from '../../ui'
import { Block } from './components/Block'
import { IllustratedRow } from './components/IllustratedRow'
import { TopicScreen } from './components/TopicScreen'
import { TOPICS } from './content/topics'

// Months are numbered from 1. July is in two periods.
const PERIODS = [
  { name: 'unfurling', drawingName: 'unfurlingPlant', months: [4, 5] },
  { name: 'flowering', drawingName: 'floweringPlant', months: [6, 7] },
  { name: 'greenBerries', drawingName: 'greenBerryPlant', months: [7, 8] },
  { name: 'redBerries', drawingName: 'redBerryPlant', months: [9] },
  { name: 'yellow', drawingName: 'yellowPlant', months: [10] },
  { name: 'dormant', drawingName: 'dormantPlant', months: [11, 12, 1, 2, 3] }
]

export function SeasonsScreen() {
  const { t } = useTranslation()
  const currentMonth = new Date().getMonth() + 1
  return (
    <TopicScreen topic={TOPICS.seasons}>
      {PERIODS.map(({ name, drawingName, months }) => (
        <IllustratedRow
          key={name}
          drawingName={drawingName}
          drawingSize={116}
          title={t(`guide.seasons.periods.${name}.title`)}
          badge={
            months.includes(currentMonth) && <Badge tone="success" label={t('guide.seasons.now')} />
          }
          description={t(`guide.seasons.periods.${name}.text`)}
          testID={`period-${name}`}
        />
      ))}
      <Block>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {t('guide.seasons.note')}
        </Text>
      </Block>
    </TopicScreen>
  )
}
