import { Callout } from '../../ui'
import { Block } from './components/Block'
import { Figure } from './components/Figure'
import { StepList } from './components/StepList'
import { TopicScreen } from './components/TopicScreen'
import { TOPICS } from './content/topics'
import { useGuideTranslation } from './content/useGuideTranslation'

const STEP_NAMES = ['squeeze', 'plant', 'cover', 'wait']

export function ReplantingScreen() {
  const { t } = useGuideTranslation()
  return (
    <TopicScreen topic={TOPICS.replanting}>
      <Figure
        name="replanting"
        getLabel={name => t(`guide.replanting.labels.${name}`)}
        accessibilityLabel={t('guide.replanting.drawing')}
      />
      <StepList keyPrefix="guide.replanting.steps" names={STEP_NAMES} />
      <Block>
        <Callout
          icon="sprout"
          title={t('guide.replanting.restraint.title')}
          message={t('guide.replanting.restraint.message')}
        />
      </Block>
    </TopicScreen>
  )
}
