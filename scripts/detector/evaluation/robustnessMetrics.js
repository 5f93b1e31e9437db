import { loadBerryCutouts, pasteBerries } from './berries'
import { addDappledSun, addDeepShade, addWalkingBlur, filmAsPrint } from './degradations'
import { cropToScreen, pasteOnFloor, rotateRandomly, SCREEN_ASPECT_RATIO } from './framing'
import { measureFlaggedShare, scorePhotos } from './scoring'
import { countRecallAtTwoPercent, measureShare } from './statistics'

const MAX_RECALL_DROP = 0.1
const MAX_BERRY_RISE = 0.02
const SCREEN_WIDTH_FRACTIONS = [1, 0.7, 0.5, 0.35, 0.25]

const CONDITIONS = {
  'walking blur': addWalkingBlur,
  'deep shade': addDeepShade,
  'dappled sun': addDappledSun,
  'any rotation': rotateRandomly,
  'screen crop': cropToScreen,
  'filmed print': filmAsPrint
}

export async function* measureConditions(detector, results) {
  const positives = results.filter(result => result.isPositive)
  const target = { min: measureFlaggedShare(positives).value - MAX_RECALL_DROP }
  for (const [condition, transform] of Object.entries(CONDITIONS)) {
    const share = measureFlaggedShare(await scorePhotos(detector, positives, transform))
    yield { name: `Recall, ${condition}`, ...share, target }
  }
}

export async function* measurePastedBerries(detector, results) {
  const cutouts = await loadBerryCutouts(results)
  const lookalikes = results.filter(result => result.category === 'lookalike')
  const berryResults = await scorePhotos(detector, lookalikes, ({ image }, random) =>
    pasteBerries(image, random.chooseItem(cutouts), random)
  )
  yield {
    name: 'Look-alikes flagged, berries pasted',
    ...measureFlaggedShare(berryResults),
    target: { max: measureFlaggedShare(lookalikes).value + MAX_BERRY_RISE }
  }
}

export async function* measureDistance(detector, photos, floors) {
  function scoreOnFloor(selectedPhotos, layout) {
    return scorePhotos(detector, selectedPhotos, ({ image }, random) =>
      pasteOnFloor(image, random.chooseItem(floors), layout, random)
    )
  }

  const distantResults = await scoreOnFloor(photos, { widthFraction: 0.4, aspectRatio: 3 / 4 })
  yield {
    name: 'Distant recall at 2%',
    ...measureShare(distantResults, countRecallAtTwoPercent),
    target: { min: 0.75 }
  }

  const positives = photos.filter(photo => photo.isPositive)
  for (const widthFraction of SCREEN_WIDTH_FRACTIONS) {
    const layout = { widthFraction, aspectRatio: SCREEN_ASPECT_RATIO }
    const share = measureFlaggedShare(await scoreOnFloor(positives, layout))
    yield { name: `Recall, photo ${widthFraction * 100}% of screen width`, ...share }
  }
}
