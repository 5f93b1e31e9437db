import { getPhone, press, updateDevice, waitForText } from '../../dev/automation'
import { readScanResult, waitForFrames } from './scanActions'
import { setUpPreview } from './setUpPreview'

const openApp = setUpPreview()

test('check 1: on first launch offline, ginseng gets a box and a confidence above 70%', async () => {
  const page = await openApp({
    data: 'fresh',
    device: { scene: 'ginseng', camera: 'undetermined', isOnline: false }
  })
  await press(page, 'I understand')
  await press(page, 'Allow camera')
  await press(page, 'Continue to Scan')
  await waitForFrames(page)

  const { percent, boxCount } = await readScanResult(page)
  expect(percent).toBeGreaterThan(70)
  expect(boxCount).toBeGreaterThan(0)
})

test('check 2: two sweeps across ginseng within 2 s sound exactly one chime', async () => {
  const page = await openApp()
  await waitForText(page, 'Scanning')
  // The app's clock stands still, so the sweeps are within the cooldown on a machine of any speed.
  await page.evaluate(() => {
    const nowMs = performance.now()
    performance.now = () => nowMs
  })

  for (let sweep = 0; sweep < 2; sweep += 1) {
    await updateDevice(page, { scene: 'ginseng' })
    await waitForText(page, 'Possible ginseng')
    await updateDevice(page, { scene: 'forest-floor' })
    await waitForText(page, 'Scanning')
  }

  expect((await readScanResult(page)).chimeCount).toBe(1)
})

test('Virginia creeper gets no box and no chime', async () => {
  const page = await openApp({ device: { scene: 'virginia-creeper' } })
  await waitForFrames(page)

  expect(await readScanResult(page)).toMatchObject({ boxCount: 0, chimeCount: 0 })
})

test("the box encloses the center of the preview, where the scene's plant is", async () => {
  const page = await openApp({ device: { scene: 'ginseng' } })
  await waitForFrames(page)

  const preview = await getPhone(page).locator('canvas').boundingBox()
  const box = await getPhone(page).getByTestId('detection-box').first().boundingBox()
  expect(Math.abs(box.x + box.width / 2 - preview.width / 2)).toBeLessThan(box.width / 4)
  expect(Math.abs(box.y + box.height / 2 - preview.height / 2)).toBeLessThan(box.height / 4)
  expect(box.height).toBeLessThan(preview.height / 2)
})

test('a corrupt model file makes the detector unavailable, and the shutter still works', async () => {
  const page = await openApp({ device: { modelMode: 'corrupt' } })
  await waitForText(page, 'Detector unavailable — reinstall the app')
  await press(page, 'Photo')

  await expect(waitForText(page, 'Photo saved')).resolves.toBeUndefined()
})
