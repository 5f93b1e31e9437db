import {
  enterText,
  getPhone,
  openTab,
  press,
  updateDevice,
  waitForText
} from '../../dev/automation'
import { DEFAULT_DEVICE_STATE } from '../../dev/deviceDefaults'
import { offsetPosition } from '../support/positions'
import { setUpPreview } from './setUpPreview'

const openApp = setUpPreview()

test('a forager pins and photographs a patch offline, restarts, and walks back to it', async () => {
  const page = await openApp({
    data: 'fresh',
    device: {
      camera: 'undetermined',
      location: 'undetermined',
      photoLibrary: 'undetermined',
      isOnline: false
    }
  })
  const buttonNames = [
    'I understand',
    'Allow camera',
    'Allow location',
    'Allow adding photos',
    'Continue to Scan'
  ]
  for (const name of buttonNames) await press(page, name)
  await press(page, 'Pin')
  await waitForText(page, 'Spot saved')
  await press(page, 'Photo')
  await waitForText(page, 'Photo saved')
  await openTab(page, 'Spots')
  await press(page, 'Spot 1')
  await press(page, 'Rename spot')
  await enterText(page, 'Spot name', 'Big poplar')
  await press(page, 'Save')
  await getPhone(page).getByRole('heading', { name: 'Big poplar' }).waitFor()

  await updateDevice(page, { lat: offsetPosition(DEFAULT_DEVICE_STATE, -200).lat })
  await page.reload()
  await openTab(page, 'Spots')
  await press(page, 'Big poplar')
  await waitForText(page, 'North, 0°')
  await waitForText(page, '200 m')
  await updateDevice(page, { lat: DEFAULT_DEVICE_STATE.lat })
  await waitForText(page, "You're close")

  const thumbnail = getPhone(page).getByRole('button', { name: 'Find from' }).locator('img')
  expect(await thumbnail.evaluate(image => image.naturalHeight)).toBe(256)
})
