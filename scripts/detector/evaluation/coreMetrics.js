import { DEFAULT_THRESHOLD } from '../detector'
import { measureFlaggedShare } from './scoring'
import { countMatches, countRecallAtTwoPercent, measureShare } from './statistics'

const SLIDER_THRESHOLDS = [0.5, 0.6, 0.8, 0.9, 0.95]

// A metric is { name, value, count, total, interval }. Its optional `target` and `floor` are
// { min } or { max }. A missed target is reported; a missed floor also fails the command.

export function computeCoreMetrics(results) {
  const positives = results.filter(result => result.isPositive)
  const lookalikes = results.filter(result => result.category === 'lookalike')
  const others = results.filter(result => !result.isPositive && result.category !== 'lookalike')
  const creepers = lookalikes.filter(result => result.species.startsWith('Parthenocissus'))
  return [
    {
      name: 'Recall',
      ...measureFlaggedShare(positives),
      floor: { min: 0.7 },
      target: { min: 0.85 }
    },
    {
      name: 'Recall, with berries',
      ...measureFlaggedShare(positives.filter(result => result.hasBerries))
    },
    {
      name: 'Recall, without berries',
      ...measureFlaggedShare(positives.filter(result => !result.hasBerries))
    },
    {
      name: 'Look-alikes flagged',
      ...measureFlaggedShare(lookalikes),
      floor: { max: 0.04 },
      target: { max: 0.02 }
    },
    { name: 'Virginia creeper flagged', ...measureFlaggedShare(creepers), target: { max: 0.03 } },
    {
      name: 'Other negatives flagged',
      ...measureFlaggedShare(others),
      floor: { max: 0.015 },
      target: { max: 0.005 }
    },
    {
      name: 'Localization',
      ...measureShare(
        positives.filter(result => result.score >= DEFAULT_THRESHOLD),
        sample => countMatches(sample, result => result.isLocalized)
      ),
      floor: { min: 0.6 },
      target: { min: 0.8 }
    },
    {
      name: 'Recall at 2%',
      ...measureShare(results, countRecallAtTwoPercent),
      target: { min: 0.9 }
    }
  ]
}

/** Shows what the other positions of the app's threshold slider trade. */
export function computeSliderMetrics(results) {
  const positives = results.filter(result => result.isPositive)
  const negatives = results.filter(result => !result.isPositive)
  return SLIDER_THRESHOLDS.flatMap(threshold => [
    { name: `Recall at ${threshold.toFixed(2)}`, ...measureFlaggedShare(positives, threshold) },
    {
      name: `All negatives flagged at ${threshold.toFixed(2)}`,
      ...measureFlaggedShare(negatives, threshold)
    }
  ])
}
