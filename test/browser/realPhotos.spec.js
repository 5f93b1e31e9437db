import fs from 'node:fs'
import path from 'node:path'

import { parse } from 'csv-parse/sync'

import { readScanResult, waitForFrames } from './scanActions'
import { setUpPreview } from './setUpPreview'

const { DATASET_DIRECTORY } = process.env
const PHOTO_COUNT = 10

// The photos' licenses keep them out of the repository.
const describeWithDataset = DATASET_DIRECTORY ? describe : describe.skip

/** Returns the first test photos of `species` in manifest order, so that none is picked by score. */
function listPhotos(species) {
  return parse(fs.readFileSync(path.join(DATASET_DIRECTORY, 'manifest.csv')), { columns: true })
    .filter(row => row.split === 'test' && row.species === species)
    .slice(0, PHOTO_COUNT)
    .map(row => path.join(DATASET_DIRECTORY, row.file))
}

describeWithDataset('with real photos', () => {
  const openApp = setUpPreview()

  async function scanPhotos(species) {
    const results = []
    for (const photoPath of listPhotos(species)) {
      const page = await openApp()
      await page.getByLabel('Your photo').setInputFiles(photoPath)
      await page.waitForFunction(() => window.device.getState().scene.startsWith('photo'))
      await waitForFrames(page)
      results.push(await readScanResult(page))
      await page.close()
    }
    return results
  }

  test('checks 1 and 2: most ginseng photos get a box, pass 70% and chime once', async () => {
    const results = await scanPhotos('Panax quinquefolius')

    const detections = results.filter(
      ({ percent, boxCount, chimeCount }) => percent > 70 && boxCount > 0 && chimeCount === 1
    )
    expect(detections.length).toBeGreaterThan(PHOTO_COUNT / 2)
  }, 600_000)

  test('at most one Virginia creeper photo in ten gets a box or a chime', async () => {
    const results = await scanPhotos('Parthenocissus quinquefolia')

    const alarms = results.filter(({ boxCount, chimeCount }) => boxCount + chimeCount > 0)
    expect(results).toHaveLength(PHOTO_COUNT)
    expect(alarms.length).toBeLessThanOrEqual(1)
  }, 600_000)
})
