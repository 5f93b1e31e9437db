import { parseArgs } from 'node:util'

import { MODEL_VERSION } from '../src/detection'
import { DEFAULT_THRESHOLD, loadDetector } from './detector/detector'
import { computeCoreMetrics, computeSliderMetrics } from './detector/evaluation/coreMetrics'
import { loadPortrait, readPhotos } from './detector/evaluation/dataset'
import { formatMetric, isWithinLimit } from './detector/evaluation/report'
import {
  measureConditions,
  measureDistance,
  measurePastedBerries
} from './detector/evaluation/robustnessMetrics'
import { scorePhotos } from './detector/evaluation/scoring'
import { measureSweeps } from './detector/evaluation/sweeps'

const USAGE = 'Usage: npm run evaluate -- DATASET_DIRECTORY [--split NAME] [--full]'

async function* measureSlowMetrics(detector, results) {
  const floorPhotos = results.filter(result => result.category === 'forest_floor')
  if (floorPhotos.length === 0) throw new Error('--full needs forest_floor photos in the split')
  const floors = (await Promise.all(floorPhotos.map(loadPortrait))).map(({ image }) => image)
  yield* computeSliderMetrics(results)
  yield* measureConditions(detector, results)
  yield* measurePastedBerries(detector, results)
  yield* measureDistance(detector, results, floors)
  yield* measureSweeps(detector, results, floors)
}

async function main() {
  const { values, positionals } = parseArgs({
    options: { split: { type: 'string', default: 'test' }, full: { type: 'boolean' } },
    allowPositionals: true
  })
  if (positionals.length !== 1) throw new Error(USAGE)
  const photos = readPhotos(positionals[0], values.split)
  const detector = await loadDetector()
  console.log(
    `Model ${MODEL_VERSION}, ${photos.length} ${values.split} photos, ` +
      `threshold ${DEFAULT_THRESHOLD}, 95% intervals bootstrapped by group`
  )

  const results = await scorePhotos(detector, photos)
  const metrics = computeCoreMetrics(results)
  for (const metric of metrics) console.log(formatMetric(metric))
  if (values.full) {
    for await (const metric of measureSlowMetrics(detector, results)) {
      console.log(formatMetric(metric))
    }
  }

  const failures = metrics.filter(({ value, floor }) => floor && !isWithinLimit(value, floor))
  if (failures.length > 0) {
    throw new Error(`Missed the release floor of: ${failures.map(({ name }) => name).join(', ')}`)
  }
}

main().catch(error => {
  console.error(error.message)
  process.exitCode = 1
})
