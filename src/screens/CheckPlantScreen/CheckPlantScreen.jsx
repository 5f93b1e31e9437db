import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useReportingDispatch, useRouteRecord } from '../../hooks'
import { selectFindById, updateFind } from '../../store'
import { Screen } from '../../ui'
import { Block } from '../GuideScreens'
import { StepButtons } from './components/StepButtons'
import { StepProgress } from './components/StepProgress'
import { TraitStep } from './components/TraitStep'
import { VerdictStep } from './components/VerdictStep'
import { TRAITS } from './traits'

// One step for each trait, then the verdict.
const STEP_COUNT = TRAITS.length + 1

export function CheckPlantScreen({ navigation, route }) {
  const { t } = useTranslation()
  const dispatchReporting = useReportingDispatch()
  const find = useRouteRecord(selectFindById, route.params.findId)
  const [stepIndex, setStepIndex] = useState(0)
  const [answers, setAnswers] = useState({})
  const [verdict, setVerdict] = useState(find?.verdict)
  const [isSaving, setIsSaving] = useState(false)

  if (!find) return <Screen />

  async function saveVerdict() {
    setIsSaving(true)
    const isSaved = await dispatchReporting(updateFind(find.id, { verdict }))
    setIsSaving(false)
    // The user may have left during the write, and goBack would then close another screen.
    if (isSaved && navigation.isFocused()) navigation.goBack()
  }

  const trait = TRAITS[stepIndex]
  const mainAction = trait
    ? { label: t('checkPlant.next'), onPress: () => setStepIndex(stepIndex + 1) }
    : { label: t('checkPlant.verdict.save'), disabled: isSaving, onPress: saveVerdict }

  return (
    <Screen
      // The key resets the scroll position at each step.
      key={stepIndex}
      title={t('checkPlant.title')}
      subtitle={t('checkPlant.step', { number: stepIndex + 1, total: STEP_COUNT })}
      footer={
        <StepButtons
          onPrevious={stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined}
          {...mainAction}
        />
      }
    >
      <Block>
        <StepProgress stepIndex={stepIndex} stepCount={STEP_COUNT} />
      </Block>
      {trait ? (
        <TraitStep
          find={find}
          trait={trait}
          answer={answers[trait.name]}
          onAnswer={answer => setAnswers({ ...answers, [trait.name]: answer })}
        />
      ) : (
        <VerdictStep answers={answers} verdict={verdict} onChange={setVerdict} />
      )}
    </Screen>
  )
}
