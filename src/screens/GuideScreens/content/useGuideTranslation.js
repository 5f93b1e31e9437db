import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { useUnits } from '../../../hooks'
import { formatLengthRange } from './formatLengthRange'
import { FAVORABLE_GRADE_PERCENT, LENGTH_RANGES_M } from './measurements'

/** Like `useTranslation`, but `t` also fills the placeholders of measurements in the user's units. */
export function useGuideTranslation() {
  const { t } = useTranslation()
  const units = useUnits()
  return useMemo(() => {
    const lengths = Object.entries(LENGTH_RANGES_M).map(([name, range]) => [
      name,
      formatLengthRange(range, units)
    ])
    const measurements = {
      ...Object.fromEntries(lengths),
      minGrade: FAVORABLE_GRADE_PERCENT.min,
      maxGrade: FAVORABLE_GRADE_PERCENT.max
    }
    return { t: (key, options) => t(key, { ...measurements, ...options }) }
  }, [t, units])
}
