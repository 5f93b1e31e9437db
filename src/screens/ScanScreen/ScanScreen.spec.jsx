import { fireEvent, screen } from '@testing-library/react-native'

import {
  advanceTime,
  deliverFrames,
  openTab,
  press,
  renderApp,
  runAction,
  startCamera
} from '../../../test/support/renderApp'
import { updateSettings } from '../../store'

const HIDDEN = { includeHiddenElements: true }

async function renderScanning({ settings, ...cameraOptions } = {}) {
  const services = await renderApp({
    seed: app => settings && app.dispatch(updateSettings(settings))
  })
  await startCamera(services, cameraOptions)
  return services
}

const queryBox = () => screen.queryByTestId('detection-box', HIDDEN)

describe('detection', () => {
  test('shows a loading state until the camera and the detector are ready', async () => {
    await renderApp()

    expect(screen.getByText('Getting ready…')).toBeOnTheScreen()
  })

  test('shows the moving average of the scores', async () => {
    await deliverFrames(await renderScanning(), 0.9, 2)

    // 0.3 * 0.9 + 0.7 * (0.3 * 0.9)
    expect(screen.getByText('46%')).toBeOnTheScreen()
  })

  test('says "Possible ginseng" once the confidence reaches the threshold', async () => {
    await deliverFrames(await renderScanning(), 0.9, 5)

    expect(screen.getByText('Possible ginseng')).toBeOnTheScreen()
  })

  test('positions a box by its fractions of the preview', async () => {
    await deliverFrames(await renderScanning(), 0.9, 1)

    expect(queryBox()).toHaveStyle({ left: '25%', top: '50%', width: '50%', height: '25%' })
  })

  test('draws no box below the threshold setting', async () => {
    await deliverFrames(await renderScanning({ settings: { threshold: 0.9 } }), 0.85, 3)

    expect(queryBox()).toBeNull()
  })

  test('clears the box and the confidence when Scan loses focus', async () => {
    await deliverFrames(await renderScanning(), 0.9, 5)
    await openTab('Guide')
    await openTab('Scan')

    expect(queryBox()).toBeNull()
    expect(screen.getByText('0%')).toBeOnTheScreen()
  })

  test('clears the box and disables Photo while the camera is interrupted', async () => {
    const services = await renderScanning()
    await deliverFrames(services, 0.9, 5)
    await runAction(() => services.camera.previewProps.onStopped())

    expect(queryBox()).toBeNull()
    expect(screen.getByRole('button', { name: 'Photo' })).toBeDisabled()
  })

  test('does not re-render the screen for a frame', async () => {
    const services = await renderScanning()
    const propsBefore = services.camera.previewProps
    await deliverFrames(services, 0.9, 10)

    expect(services.camera.previewProps).toBe(propsBefore)
  })
})

describe('chime', () => {
  test('plays once at the chosen volume while the confidence stays high', async () => {
    const services = await renderScanning({ settings: { chimeVolume: 0.4 } })
    await deliverFrames(services, 0.9, 80)

    expect(services.chime.playedVolumes).toEqual([0.4])
  })

  test('is silent after its toggle is turned off', async () => {
    const services = await renderScanning()
    await press('Chime on', 'switch')
    await deliverFrames(services, 0.9, 10)

    expect(services.chime.playedVolumes).toEqual([])
  })
})

describe('camera controls', () => {
  test('the light toggle turns the torch on', async () => {
    const { camera } = await renderScanning()
    await press('Light off', 'switch')

    expect(camera.previewProps.isTorchOn).toBe(true)
  })

  test('the light toggle is disabled on a phone with no torch', async () => {
    await renderScanning({ hasTorch: false })

    expect(screen.getByRole('switch', { name: 'No light' })).toBeDisabled()
  })

  test('a tap focuses on that point and marks it', async () => {
    const { camera } = await renderScanning()
    const nativeEvent = { locationX: 120, locationY: 300 }
    fireEvent(screen.getByTestId('focus-area', HIDDEN), 'responderRelease', { nativeEvent })

    expect(camera.focusPoints).toEqual([{ x: 120, y: 300 }])
    expect(screen.getByTestId('focus-indicator', HIDDEN)).toHaveStyle({ left: 120, top: 300 })
  })
})

describe('power', () => {
  const getUsage = ({ camera, location, keepAwake }) => [
    camera.previewProps.isActive,
    camera.previewProps.isTorchOn,
    location.isWatching(),
    keepAwake.isEnabled
  ]

  test.each([
    ['on another tab', () => openTab('Guide')],
    ['in the background', services => runAction(() => services.appState.setForeground(false))]
  ])('camera, torch, GPS and wake lock stop %s', async (_, leaveScan) => {
    const services = await renderScanning()
    await press('Light off', 'switch')
    expect(getUsage(services)).toEqual([true, true, true, true])

    await leaveScan(services)

    expect(getUsage(services)).toEqual([false, false, false, false])
  })

  test('accepting the low battery suggestion scores every second frame', async () => {
    const { camera, device } = await renderScanning()
    device.batteryLevel = 0.14
    await advanceTime(30_000)
    await press('Save battery')

    expect(camera.previewProps.frameStride).toBe(2)
  })

  test.each([0.15, null])('a battery level of %s brings no suggestion', async level => {
    const { device } = await renderScanning()
    device.batteryLevel = level
    await advanceTime(30_000)

    expect(screen.queryByText('Battery below 15%')).toBeNull()
  })
})

describe('failures', () => {
  test('a denied camera links to the system settings', async () => {
    const { permissions } = await renderApp({ permissions: { camera: 'denied' } })
    await press('Open settings')

    expect(permissions.openSettingsCount).toBe(1)
  })

  test('"Try again" restarts a failed camera', async () => {
    const { camera } = await renderScanning()
    await runAction(() => camera.previewProps.onError(new Error('Camera in use')))
    expect(camera.previewProps).toBeNull()

    await press('Try again')

    expect(camera.previewProps.isActive).toBe(true)
  })

  test('a failed camera starts again when the user returns to Scan', async () => {
    const { camera } = await renderScanning()
    await runAction(() => camera.previewProps.onError(new Error('Camera in use')))
    await openTab('Guide')
    await openTab('Scan')

    expect(camera.previewProps.isActive).toBe(true)
  })

  test('an unavailable detector is reported, with the cost of uninstalling', async () => {
    await renderScanning({ detectorStatus: 'unavailable' })

    expect(screen.getByText('Detector unavailable — reinstall the app')).toBeOnTheScreen()
    expect(screen.getByText(/Uninstalling erases your saved spots/)).toBeOnTheScreen()
  })
})
