import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button, Callout } from '../../ui'
import { Block } from './components/Block'
import { ChecklistItem } from './components/ChecklistItem'
import { NeverTasteWarning } from './components/NeverTasteWarning'
import { TopicScreen } from './components/TopicScreen'
import { TOPICS } from './content/topics'

const ITEMS = [
  { name: 'expert' },
  { name: 'structure', topic: TOPICS.identification },
  { name: 'lookalikes', topic: TOPICS.lookalikes },
  { name: 'rules', topic: TOPICS.rules },
  { name: 'doubt' },
  { name: 'replant', topic: TOPICS.replanting }
]

export function ChecklistScreen() {
  const { t } = useTranslation()
  // Not persisted: the checks apply to one plant, and must not carry over to the next.
  const [checkedNames, setCheckedNames] = useState([])
  const checkedCount = checkedNames.length

  const toggleItem = name =>
    setCheckedNames(names =>
      names.includes(name) ? names.filter(other => other !== name) : [...names, name]
    )

  return (
    <TopicScreen
      topic={TOPICS.checklist}
      subtitle={t('guide.checklist.progress', { checkedCount, totalCount: ITEMS.length })}
      footer={
        <Button
          mode="tonal"
          icon="restart"
          label={t('guide.checklist.reset')}
          disabled={checkedCount === 0}
          onPress={() => setCheckedNames([])}
        />
      }
    >
      {ITEMS.map(item => (
        <ChecklistItem
          key={item.name}
          {...item}
          isChecked={checkedNames.includes(item.name)}
          onToggle={() => toggleItem(item.name)}
        />
      ))}
      <Block>
        {checkedCount === ITEMS.length && (
          <Callout
            role="alert"
            tone="info"
            icon="information-outline"
            title={t('guide.checklist.complete.title')}
            message={t('guide.checklist.complete.message')}
          />
        )}
        <NeverTasteWarning />
      </Block>
    </TopicScreen>
  )
}
