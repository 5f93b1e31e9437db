import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { FIND_VERDICTS } from '../../../store'
import { Icon, ListRow, SectionHeader, Text } from '../../../ui'
import { Block } from '../../GuideScreens'
import { AnswerSummary } from './AnswerSummary'

export function VerdictStep({ answers, verdict, onChange }) {
  const { t } = useTranslation()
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
      <View role="radiogroup" aria-label={t('checkPlant.verdict.label')}>
        {FIND_VERDICTS.map(value => (
          <ListRow
            key={value}
            role="radio"
            aria-checked={value === verdict}
            left={
              value === verdict ? (
                <Icon name="radiobox-marked" color="primary" />
              ) : (
                <Icon name="radiobox-blank" />
              )
            }
            title={t(`common.verdicts.${value}`)}
            description={t(`checkPlant.verdict.descriptions.${value}`)}
            onPress={() => onChange(value)}
          />
        ))}
      </View>
    </>
  )
}
