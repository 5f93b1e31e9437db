import { useTranslation } from 'react-i18next'

import { SectionHeader, Text } from '../../ui'
import { Block } from './components/Block'
import { FactList } from './components/FactList'
import { NameList } from './components/NameList'
import { RulesReminder } from './components/RulesReminder'
import { TopicScreen } from './components/TopicScreen'
import { TOPICS } from './content/topics'

const CONTACT_ICONS = {
  state: 'office-building',
  landowner: 'home-account',
  ranger: 'pine-tree',
  federal: 'bank'
}
const MINIMUM_ICONS = { size: 'sprout', season: 'calendar-range', berries: 'seed' }
const BAN_ICONS = { parks: 'cancel', stateLand: 'cancel', forests: 'cancel', canada: 'cancel' }

export function RulesScreen() {
  const { t } = useTranslation()
  return (
    <TopicScreen topic={TOPICS.rules} subtitle={t('guide.rules.subtitle')}>
      <Block>
        <RulesReminder />
        <Text variant="bodySmall" color="onSurfaceVariant">
          {t('guide.rules.age')}
        </Text>
      </Block>
      <FactList
        title={t('guide.rules.contactsTitle')}
        keyPrefix="guide.rules.contacts"
        icons={CONTACT_ICONS}
      />
      <FactList
        title={t('guide.rules.minimumsTitle')}
        keyPrefix="guide.rules.minimums"
        icons={MINIMUM_ICONS}
      />
      <FactList
        title={t('guide.rules.bansTitle')}
        keyPrefix="guide.rules.bans"
        icons={BAN_ICONS}
        iconColor="error"
      />
      <SectionHeader title={t('guide.rules.statesTitle')} />
      <Block>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {t('guide.rules.statesNote')}
        </Text>
        <NameList names={t('guide.rules.states', { returnObjects: true })} />
      </Block>
    </TopicScreen>
  )
}
