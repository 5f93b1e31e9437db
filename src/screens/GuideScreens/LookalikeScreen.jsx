import { useTranslation } from 'react-i18next'

import { Callout, Screen, SectionHeader } from '../../ui'
import { Block } from './components/Block'
import { DrawingPair } from './components/DrawingPair'
import { TraitTable } from './components/TraitTable'
import { HAZARDS, LOOKALIKES } from './content/lookalikes'

export function LookalikeScreen({ route }) {
  const { t } = useTranslation()
  const { lookalikeId } = route.params
  const {
    hazard,
    isUntested,
    isSeedlingLookalike,
    ginsengDrawing = isSeedlingLookalike ? 'oneProng' : 'ginsengLeaf',
    detailDrawings: [ginsengDetail, lookalikeDetail]
  } = LOOKALIKES[lookalikeId]
  const getText = key => t(`lookalikes.plants.${lookalikeId}.${key}`)

  const leaves = [
    {
      drawingName: ginsengDrawing,
      title: t(isSeedlingLookalike ? 'lookalikes.ginseng.seedlingName' : 'lookalikes.ginseng.name'),
      caption: t('lookalikes.ginseng.scientificName')
    },
    {
      drawingName: `${lookalikeId}Leaf`,
      title: getText('name'),
      caption: getText('scientificName')
    }
  ]
  const details = [
    {
      drawingName: ginsengDetail,
      title: t('lookalikes.ginseng.name'),
      caption: t(`lookalikes.ginseng.details.${ginsengDetail}`)
    },
    { drawingName: lookalikeDetail, title: getText('name'), caption: getText('detail') }
  ]

  return (
    <Screen title={getText('name')} subtitle={t('lookalikes.subtitle')}>
      <Block>
        <DrawingPair items={leaves} captionVariant="italic" />
        <Callout icon="magnify" title={t('lookalikes.quickestCheck')} message={getText('check')} />
        {hazard && <Callout message={getText('hazard')} {...HAZARDS[hazard]} />}
      </Block>
      <TraitTable lookalikeId={lookalikeId} />
      <SectionHeader title={t('lookalikes.secondLookTitle')} />
      <Block>
        <DrawingPair items={details} captionVariant="bodySmall" />
        {isUntested && (
          <Callout tone="neutral" icon="line-scan" message={t('lookalikes.untested')} />
        )}
      </Block>
    </Screen>
  )
}
