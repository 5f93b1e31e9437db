import { getDeviceState, getPhone } from '../../dev/automation'

const FRAME_WAIT_COUNT = 20

export async function readScanResult(page) {
  const phone = getPhone(page)
  const meter = phone.getByRole('progressbar', { name: 'Confidence' })
  return {
    percent: Number(await meter.getAttribute('aria-valuenow')),
    boxCount: await phone.getByTestId('detection-box').count(),
    chimeCount: (await getDeviceState(page)).chimeCount
  }
}

/** Resolves once the detector has scored enough new frames for the moving average to settle. */
export async function waitForFrames(page) {
  await page.waitForFunction(
    count => window.device.scoredFrameCount >= count,
    (await page.evaluate(() => window.device.scoredFrameCount)) + FRAME_WAIT_COUNT
  )
}
