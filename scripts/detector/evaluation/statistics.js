import { groupBy } from '../../../src/tools/collections'
import { createRandom } from './random'

const RESAMPLE_COUNT = 1000
const FALSE_POSITIVE_RATE = 0.02

export function computeQuantile(values, fraction) {
  const sorted = values.toSorted((first, second) => first - second)
  return sorted[Math.min(sorted.length - 1, Math.floor(fraction * sorted.length))]
}

export function countMatches(results, predicate) {
  return { count: results.filter(predicate).length, total: results.length }
}

/** Counts the positives above the lowest threshold that flags at most 2% of the negatives. */
export function countRecallAtTwoPercent(results) {
  const negativeScores = results
    .filter(result => !result.isPositive)
    .map(result => result.score)
    .sort((first, second) => second - first)
  const threshold = negativeScores[Math.floor(FALSE_POSITIVE_RATE * negativeScores.length)]
  const positives = results.filter(result => result.isPositive)
  return countMatches(positives, result => result.score > threshold)
}

/**
 * Returns the { count, total } of `countResults(results)`, their ratio as `value`, and its 95%
 * `interval` from resampling whole groups, since photos of one group are not independent.
 */
export function measureShare(results, countResults) {
  const groups = [...groupBy(results, result => result.group).values()]
  const random = createRandom(1)
  const resampledValues = Array.from({ length: RESAMPLE_COUNT }, () => {
    const { count, total } = countResults(groups.flatMap(() => random.chooseItem(groups)))
    return count / total
  }).filter(Number.isFinite)

  const { count, total } = countResults(results)
  const interval = [0.025, 0.975].map(fraction => computeQuantile(resampledValues, fraction))
  return { count, total, value: count / total, interval }
}
