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
        <AnswerSummary answers={answers} />
      </Block>
      <SectionHeader title={t('checkPlant.verdict.label')} />
      <RadioList
        label={t('checkPlant.verdict.label')}
        options={options}
        value={verdict}
        onChange={onChange}
      />
    </>
  )
}
