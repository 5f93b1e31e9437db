import { getCompassPoint } from '../../../geo'
import { FAVORABLE_GRADE_PERCENT } from '../content/measurements'

// Below this grade, sensor noise and uneven ground determine the aspect.
const MIN_GRADE_PERCENT = 3
// Above this grade (56°), the phone is in a hand and not resting on the ground.
const MAX_GRADE_PERCENT = 150
const FAVORABLE_COMPASS_POINTS = ['north', 'northeast', 'east']

/**
 * Compares a slope with the habitat that growers recommend. Returns 'notFlat', 'level',
 * 'otherAspect', 'gentle', 'steep' or 'favorable'. The grade is rounded first, as it is displayed.
 */
export function assessSlope({ aspectDegrees, gradePercent }) {
  const grade = Math.round(gradePercent)
  if (grade > MAX_GRADE_PERCENT) return 'notFlat'
  if (grade < MIN_GRADE_PERCENT) return 'level'
  if (!FAVORABLE_COMPASS_POINTS.includes(getCompassPoint(aspectDegrees))) return 'otherAspect'
  if (grade < FAVORABLE_GRADE_PERCENT.min) return 'gentle'
  if (grade > FAVORABLE_GRADE_PERCENT.max) return 'steep'
  return 'favorable'
}
