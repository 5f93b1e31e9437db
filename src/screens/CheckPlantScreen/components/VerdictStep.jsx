import { useTranslation } from 'react-i18next'

import { FIND_VERDICTS } from '../../../store'
import { RadioList, SectionHeader, Text } from '../../../ui'
import { Block } from '../../GuideScreens'
import { AnswerSummary } from './AnswerSummary'

export function VerdictStep({ answers, verdict, onChange }) {
  const { t } = useTranslation()
  const options = FIND_VERDICTS.map(value => ({
    value,
    label: t(`common.verdicts.${value}`),
    description: t(`checkPlant.verdict.descriptions.${value}`)
  }))
  return (
    <>
      <Block>
        <Text variant="title" role="heading">
          {t('checkPlant.verdict.question')}
        </Text>
        <Text color="onSurfaceVariant">{t('checkPlant.verdict.text')}</Text>
      </Block>
      <RadioList
        label={t('checkPlant.verdict.label')}
        options={options}
        value={verdict}
        onChange={onChange}
      />
      <SectionHeader title={t('checkPlant.verdict.answersTitle')} />
      <Block>
        <AnswerSummary answers={answers} />
      </Block>
    </>
  )
}
