import { useTranslation } from 'react-i18next'

import { Figure } from './components/Figure'
import { StepList } from './components/StepList'
import { TopicRow } from './components/TopicRow'
import { TopicScreen } from './components/TopicScreen'
import { TOPICS } from './content/topics'

const STEP_NAMES = ['uncover', 'count', 'add', 'cover']

export function AgingScreen() {
  const { t } = useTranslation()
  return (
    <TopicScreen topic={TOPICS.aging}>
      <Figure
        isCropped
        name="neckScars"
        getLabel={name => t(`guide.aging.labels.${name}`)}
        accessibilityLabel={t('guide.aging.drawing')}
      />
      <StepList keyPrefix="guide.aging.steps" names={STEP_NAMES} />
      <TopicRow topic={TOPICS.rules} />
    </TopicScreen>
  )
}
