import { Text } from '../../ui'
import { Block } from './components/Block'
import { Figure } from './components/Figure'
import { IllustratedRow } from './components/IllustratedRow'
import { NeverTasteWarning } from './components/NeverTasteWarning'
import { TopicRow } from './components/TopicRow'
import { TopicScreen } from './components/TopicScreen'
import { TOPICS } from './content/topics'
import { useGuideTranslation } from './content/useGuideTranslation'

const DRAWINGS_BY_PART = {
  whorl: 'ginsengStem',
  prong: 'ginsengFromAbove',
  leaflets: 'ginsengLeaf',
  stalks: 'ginsengLeaflet',
  berries: 'ginsengBerries',
  neck: 'neckScars',
  taproot: 'ginsengRoot'
}

export function IdentificationScreen() {
  const { t } = useGuideTranslation()
  const getLabel = name => t(`guide.identification.labels.${name}`)
  return (
    <TopicScreen topic={TOPICS.identification}>
      <Figure
        name="wholePlant"
        getLabel={getLabel}
        accessibilityLabel={t('guide.identification.drawing')}
      />
      <Block>
        <Text>{t('guide.identification.intro')}</Text>
      </Block>
      {Object.entries(DRAWINGS_BY_PART).map(([name, drawingName]) => (
        <IllustratedRow
          key={name}
          drawingName={drawingName}
          title={getLabel(name)}
          description={t(`guide.identification.parts.${name}`)}
        />
      ))}
      <Block>
        <NeverTasteWarning />
      </Block>
      <TopicRow topic={TOPICS.growthStages} />
      <TopicRow topic={TOPICS.seasons} />
      <TopicRow topic={TOPICS.lookalikes} />
    </TopicScreen>
  )
}
