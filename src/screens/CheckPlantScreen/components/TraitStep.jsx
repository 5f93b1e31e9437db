import { useTranslation } from 'react-i18next'

import { SectionHeader, SegmentedControl, Text } from '../../../ui'
import { Block, LookalikeRow } from '../../GuideScreens'
import { ANSWERS } from '../traits'
import { PhotoComparison } from './PhotoComparison'

/** One trait to compare. Any answer but "yes" lists the look-alikes that lack the trait. */
export function TraitStep({ find, trait, answer, onAnswer }) {
  const { t } = useTranslation()
  const question = t(`checkPlant.traits.${trait.name}.question`)
  return (
    <>
      <Block>
        <PhotoComparison find={find} drawingName={trait.drawingName} />
        <Text variant="title" role="heading">
          {question}
        </Text>
        <Text color="onSurfaceVariant">{t(`checkPlant.traits.${trait.name}.text`)}</Text>
        <SegmentedControl
          label={question}
          options={ANSWERS.map(value => ({ value, label: t(`checkPlant.answers.${value}`) }))}
          value={answer}
          onChange={onAnswer}
        />
      </Block>
      {answer !== undefined && answer !== 'yes' && (
        <>
          <SectionHeader title={t('checkPlant.compareTitle')} />
          {trait.lookalikeIds.map(id => (
            <LookalikeRow key={id} lookalikeId={id} />
          ))}
        </>
      )}
    </>
  )
}
