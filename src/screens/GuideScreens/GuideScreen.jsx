import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../styles'
import { Screen, SectionHeader } from '../../ui'
import { PlantDrawing } from '../../ui/plants'
import { Block } from './components/Block'
import { RulesReminder } from './components/RulesReminder'
import { TopicCard } from './components/TopicCard'
import { TopicRow } from './components/TopicRow'
import { TOPICS } from './content/topics'

const SECTIONS = {
  harvest: [TOPICS.checklist, TOPICS.rules, TOPICS.aging, TOPICS.replanting],
  woods: [TOPICS.scouting, TOPICS.slopeCheck, TOPICS.detector],
  plant: [TOPICS.growthStages, TOPICS.seasons]
}

const COVER_LEAVES = ['virginiaCreeperLeaf', 'hickoryLeaf', 'poisonIvyLeaf', 'wildStrawberryLeaf']

export function GuideScreen() {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  return (
    <Screen title={t('guide.title')} subtitle={t('guide.subtitle')}>
      <Block>
        <View style={styles.cards}>
          <TopicCard topic={TOPICS.identification}>
            <PlantDrawing name="ginsengFromAbove" />
          </TopicCard>
          <TopicCard topic={TOPICS.lookalikes}>
            {COVER_LEAVES.map(name => (
              <PlantDrawing key={name} name={name} size="50%" />
            ))}
          </TopicCard>
        </View>
        <RulesReminder />
      </Block>
      {Object.entries(SECTIONS).map(([name, topics]) => (
        <View key={name}>
          <SectionHeader title={t(`guide.sections.${name}`)} />
          {topics.map(topic => (
            <TopicRow key={topic.route} topic={topic} />
          ))}
        </View>
      ))}
    </Screen>
  )
}

const createStyles = ({ spacing, isLargeText }) => ({
  cards: { flexDirection: isLargeText ? 'column' : 'row', gap: spacing.one }
})
