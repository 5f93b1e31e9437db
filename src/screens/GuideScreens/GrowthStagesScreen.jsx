import { Badge, Text } from '../../ui'
import { Block } from './components/Block'
import { IllustratedRow } from './components/IllustratedRow'
import { TopicRow } from './components/TopicRow'
import { TopicScreen } from './components/TopicScreen'
import { TOPICS } from './content/topics'
import { useGuideTranslation } from './content/useGuideTranslation'

const STAGE_NAMES = ['seedling', 'twoProng', 'threeProng', 'fourProng']

export function GrowthStagesScreen() {
  const { t } = useGuideTranslation()
  return (
    <TopicScreen topic={TOPICS.growthStages}>
      {STAGE_NAMES.map(name => (
        <IllustratedRow
          key={name}
          drawingName={`${name}Stage`}
          drawingSize={116}
          title={t(`guide.growthStages.stages.${name}.title`)}
          badge={<Badge label={t(`guide.growthStages.stages.${name}.age`)} />}
          description={t(`guide.growthStages.stages.${name}.text`)}
        />
      ))}
      <Block>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {t('guide.growthStages.note')}
        </Text>
      </Block>
      <TopicRow topic={TOPICS.aging} />
    </TopicScreen>
  )
}
