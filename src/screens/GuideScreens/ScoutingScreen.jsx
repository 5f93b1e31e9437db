import { SectionHeader } from '../../ui'
import { Block } from './components/Block'
import { FactList } from './components/FactList'
import { Figure } from './components/Figure'
import { NameList } from './components/NameList'
import { TopicRow } from './components/TopicRow'
import { TopicScreen } from './components/TopicScreen'
import { TOPICS } from './content/topics'
import { useGuideTranslation } from './content/useGuideTranslation'

const HABITAT_ICONS = { aspect: 'compass-outline', canopy: 'tree', soil: 'water-off' }
const SCAN_ICONS = { distance: 'ruler', pace: 'walk', light: 'weather-partly-cloudy' }

export function ScoutingScreen() {
  const { t } = useGuideTranslation()
  return (
    <TopicScreen topic={TOPICS.scouting}>
      <Figure
        name="slopeAspect"
        getLabel={name => t(`guide.scouting.slopeLabels.${name}`)}
        accessibilityLabel={t('guide.scouting.slopeDrawing')}
      />
      <FactList
        title={t('guide.scouting.whereTitle')}
        keyPrefix="guide.scouting.where"
        icons={HABITAT_ICONS}
      />
      <TopicRow topic={TOPICS.slopeCheck} />

      <SectionHeader title={t('guide.scouting.companionsTitle')} />
      <Block>
        <NameList names={t('guide.scouting.companions', { returnObjects: true })} />
      </Block>

      <SectionHeader title={t('guide.scouting.scanTitle')} />
      <Figure
        name="scanningPose"
        getLabel={name => t(`guide.scouting.scanLabels.${name}`)}
        accessibilityLabel={t('guide.scouting.scanDrawing')}
      />
      <FactList keyPrefix="guide.scouting.scan" icons={SCAN_ICONS} />
      <TopicRow topic={TOPICS.detector} />
    </TopicScreen>
  )
}
