import { screen } from '@testing-library/react-native'

import {
  advanceTime,
  emitFix,
  openTab,
  press,
  readStoredRecords,
  renderApp,
  runAction,
  startCamera
} from '../../../test/support/renderApp'

async function renderWithFix({ detectorStatus, ...options } = {}) {
  const services = await renderApp(options)
  await startCamera(services, { detectorStatus })
  await emitFix(services)
  return services
}

describe('Pin', () => {
  test('waits for a fix, and saves the spot when one arrives', async () => {
    const services = await renderApp()
    await press('Pin')
    await advanceTime(7000)
    expect(screen.getByText('Waiting for a GPS fix…')).toBeOnTheScreen()

    await emitFix(services)

    expect(screen.getByText('Spot saved · ±12 m')).toBeOnTheScreen()
  })

  test('reports no fix after 8 s', async () => {
    await renderApp()
    await press('Pin')
    await advanceTime(8000)

    expect(screen.getByText('No GPS fix — move to a clearing or try again')).toBeOnTheScreen()
  })

  test('flags an accuracy worse than 50 m', async () => {
    await emitFix(await renderApp(), 0, { accuracyM: 51 })
    await press('Pin')

    expect(screen.getByText('Low accuracy')).toBeOnTheScreen()
  })

  test('offers Undo for 5 s only', async () => {
    await renderWithFix()
    await press('Pin')
    await advanceTime(4900)
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen()

    await advanceTime(100)

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull()
  })

  test('saves one spot for a double tap', async () => {
    const services = await renderWithFix()
    await press('Pin')
    await advanceTime(200)
    await press('Pin')

    expect(readStoredRecords(services, 'spots')).toHaveLength(1)
  })

  test('works with the camera denied', async () => {
    const services = await renderApp({ permissions: { camera: 'denied' } })
    await emitFix(services)
    await press('Pin')

    expect(readStoredRecords(services, 'spots')).toHaveLength(1)
  })

  test('asks for the location permission if it was never requested', async () => {
    const { permissions } = await renderApp({ permissions: { location: 'undetermined' } })
    await press('Pin')

    expect(permissions.statuses.location).toBe('granted')
  })

  test('links to the system settings after the prompt is refused', async () => {
    const { permissions } = await renderApp({ permissions: { location: 'undetermined' } })
    permissions.promptAnswers.location = 'denied'
    await press('Pin')
    await press('Open settings')

    expect(permissions.openSettingsCount).toBe(1)
  })

  test('is preceded by a warning while location is approximate', async () => {
    await renderApp({ permissions: { location: 'approximate' } })

    expect(screen.getByText('Precise location is off')).toBeOnTheScreen()
  })

  test('shows an error, and no success, when the write fails', async () => {
    const { faults } = await renderWithFix()
    faults.failOperations('storage.setMany')
    await press('Pin')

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen()
    expect(screen.queryByText(/Spot saved/)).toBeNull()
  })
})

describe('Photo', () => {
  test("dismisses the pin's Undo", async () => {
    await renderWithFix()
    await press('Pin')
    await press('Photo')

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull()
  })

  test('dismisses the Undo of a pin that waited for the same fix', async () => {
    const services = await renderApp()
    await startCamera(services)
    await press('Pin')
    await press('Photo')
    await emitFix(services)

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull()
  })

  test('flags a new spot with an accuracy worse than 50 m', async () => {
    await emitFix(await renderWithFix(), 0, { accuracyM: 3000 })
    await press('Photo')

    expect(screen.getByText('Low accuracy')).toBeOnTheScreen()
  })

  test('keeps the camera running on another tab until the capture ends', async () => {
    const { camera } = await renderWithFix()
    camera.capturePhoto = () => new Promise(() => {})
    await press('Photo')
    await openTab('Guide')
    expect(camera.previewProps.isActive).toBe(true)

    await advanceTime(3000)

    expect(camera.previewProps.isActive).toBe(false)
  })

  test('stores no peak confidence while the detector is unavailable', async () => {
    const services = await renderWithFix({ detectorStatus: 'unavailable' })
    await press('Photo')

    expect(readStoredRecords(services, 'finds')).toMatchObject([{ peakConfidence: null }])
  })

  test('ignores a second tap while saving', async () => {
    const { camera, faults } = await renderWithFix()
    faults.pauseWhen(operation => operation === 'files.writeBytes')
    await press('Photo')
    await press('Photo')

    expect(camera.photos).toHaveLength(1)
  })

  test('finishes saving after the user leaves Scan', async () => {
    const { faults } = await renderWithFix()
    const resumeWrites = faults.pauseWhen(operation => operation === 'files.writeBytes')
    await press('Photo')
    await openTab('Find log')
    await runAction(resumeWrites)

    expect(screen.getByText('Spot 1')).toBeOnTheScreen()
  })

  test('says so when no fix arrives for it', async () => {
    await startCamera(await renderApp())
    await press('Photo')
    await advanceTime(8000)

    expect(screen.getByText(/Photo saved with no location/)).toBeOnTheScreen()
  })

  test('tells the user on return that suspending the app left it with no location', async () => {
    const services = await renderApp()
    await startCamera(services)
    await press('Photo')
    await runAction(() => services.appState.setForeground(false))
    await advanceTime(60_000)
    await runAction(() => services.appState.setForeground(true))

    expect(screen.getByText('Your last photo has no location')).toBeOnTheScreen()
  })

  test('is kept privately without library access, and saved from the banner', async () => {
    const { disk } = await renderWithFix({ permissions: { photoLibrary: 'undetermined' } })
    await press('Photo')
    expect(screen.getByText('Photo kept in Threeprong only')).toBeOnTheScreen()

    await press('Save to library')

    expect(disk.libraryPhotos).toHaveLength(1)
  })

  test('reports a full library as a storage error', async () => {
    const { faults } = await renderWithFix()
    faults.failOperations('photoLibrary.savePhoto')
    await press('Photo')

    expect(screen.getByText(/^Storage error/)).toBeOnTheScreen()
  })
})
