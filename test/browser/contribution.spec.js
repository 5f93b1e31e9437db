import sharp from 'sharp'

import { openTab, press, waitForText } from '../../dev/automation'
import { setUpPreview } from './setUpPreview'
import { startContributionServer } from './startContributionServer'

const SERVER_BUILD_TIMEOUT_MS = 1_200_000

let server

beforeAll(async () => {
  server = await startContributionServer()
}, SERVER_BUILD_TIMEOUT_MS)

const openApp = setUpPreview(() => ({ apiAddress: server.address }))

afterAll(() => server.stop())

test('with the opt-in on, a photo becomes a row and a JPEG with no metadata on the server', async () => {
  const page = await openApp()
  await openTab(page, 'Settings')
  await press(page, 'Contribute photos', 'switch')
  await press(page, 'Contribute')
  await openTab(page, 'Scan')
  await waitForText(page, 'sweep slowly')
  await press(page, 'Photo')
  await openTab(page, 'Settings')
  await waitForText(page, '1 photo sent')

  const rows = await server.listRows()
  expect(rows).toHaveLength(1)
  const { format, width, height, exif, icc, xmp } = await sharp(
    server.readImage(rows[0].sha256)
  ).metadata()
  expect({ format, width, height }).toEqual({
    format: 'jpeg',
    width: rows[0].width,
    height: rows[0].height
  })
  expect([exif, icc, xmp]).toEqual([undefined, undefined, undefined])
})
