import { useTranslation } from 'react-i18next'

import { Callout, SectionHeader, Text } from '../../ui'
import { Block } from './components/Block'
import { FactList } from './components/FactList'
import { LookalikeRow } from './components/LookalikeRow'
import { TopicScreen } from './components/TopicScreen'
import { LOOKALIKE_IDS, LOOKALIKES } from './content/lookalikes'
import { TOPICS } from './content/topics'

const ABILITY_ICONS = { ginsengOnly: 'leaf', offline: 'wifi-off' }
const LIMIT_ICONS = { misses: 'eye-off-outline', falseAlarms: 'target', redBerries: 'alert' }
const UNTESTED_IDS = LOOKALIKE_IDS.filter(id => LOOKALIKES[id].isUntested)

export function DetectorScreen() {
  const { t } = useTranslation()
  return (
    <TopicScreen topic={TOPICS.detector}>
      <Block>
        <Callout
          icon={TOPICS.detector.icon}
          title={t('guide.detector.notice.title')}
          message={t('guide.detector.notice.message')}
        />
      </Block>
      <FactList
        title={t('guide.detector.abilitiesTitle')}
        keyPrefix="guide.detector.abilities"
        icons={ABILITY_ICONS}
      />
      <FactList
        title={t('guide.detector.limitsTitle')}
        keyPrefix="guide.detector.limits"
        icons={LIMIT_ICONS}
      />
      <SectionHeader title={t('guide.detector.untestedTitle')} />
      <Block>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {t('guide.detector.untestedNote')}
        </Text>
      </Block>
      {UNTESTED_IDS.map(id => (
        <LookalikeRow key={id} lookalikeId={id} />
      ))}
    </TopicScreen>
  )
}
