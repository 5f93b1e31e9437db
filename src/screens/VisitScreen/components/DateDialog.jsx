import { add } from 'date-fns/add'
import { format } from 'date-fns/format'
import { isToday } from 'date-fns/isToday'
import { min } from 'date-fns/min'
import { parseISO } from 'date-fns/parseISO'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmDialog, Stepper, Text } from '../../../ui'

const UNIT_FORMATS = { month: 'MMM', day: 'd', year: 'yyyy' }

/** Chooses a `yyyy-MM-dd` date that is not in the future. */
export function DateDialog({ initialDate, onSave, onClose }) {
  const { t } = useTranslation()
  const [date, setDate] = useState(() => parseISO(initialDate))
  return (
    <ConfirmDialog
      title={t('visits.editor.date')}
      onConfirm={() => onSave(format(date, 'yyyy-MM-dd'))}
      onClose={onClose}
    >
      {Object.entries(UNIT_FORMATS).map(([unit, pattern]) => (
        <Stepper
          key={unit}
          label={t(`visits.editor.dateUnits.${unit}`)}
          canIncrease={!isToday(date)}
          onStep={direction => setDate(min([add(date, { [`${unit}s`]: direction }), new Date()]))}
        >
          <Text variant="figureMedium" aria-live="polite">
            {format(date, pattern)}
          </Text>
        </Stepper>
      ))}
    </ConfirmDialog>
  )
}
