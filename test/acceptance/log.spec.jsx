import { screen } from '@testing-library/react-native'

import {
  advanceTime,
  deliverFrames,
  emitFix,
  enterText,
  openTab,
  press,
  readStoredRecords,
  renderApp,
  restartApp,
  startCamera
} from '../support/renderApp'

async function pinAt(services, northM) {
  await emitFix(services, northM)
  await press('Pin')
}

test('check 3: a pin is silent, shows its accuracy, and is listed in Area 1', async () => {
  const services = await renderApp()
  await pinAt(services, 0)

  expect(screen.getByText('Spot saved · ±12 m')).toBeOnTheScreen()
  expect(services.chime.playedVolumes).toEqual([])
  expect(services.haptics.tickCount).toBe(1)
  await openTab('Spots')
  expect(screen.getByText('Area 1')).toBeOnTheScreen()
  expect(screen.getByText('1 spot · no finds yet')).toBeOnTheScreen()
})

test('check 4: Undo within 5 s returns the spot count to 0', async () => {
  const services = await renderApp()
  await pinAt(services, 0)
  await advanceTime(4000)
  await press('Undo')
  await openTab('Spots')

  expect(screen.getByText('No spots yet — tap the pin on the Scan screen.')).toBeOnTheScreen()
  expect(readStoredRecords(services, 'spots')).toEqual([])
})

test('check 5: spots 20 m and 300 m apart form clusters of 2 and 1', async () => {
  const services = await renderApp()
  for (const northM of [0, 20, 320]) await pinAt(services, northM)
  await openTab('Spots')

  expect(screen.getByText(/^3 spots in 2 areas/)).toBeOnTheScreen()
  expect(screen.getByText('2 spots · no finds yet')).toBeOnTheScreen()
  expect(screen.getByText('1 spot · no finds yet')).toBeOnTheScreen()
})

test('check 6: the shutter fills the library, and logs the time and peak confidence', async () => {
  const services = await renderApp()
  jest.setSystemTime(new Date(2026, 8, 14, 10, 42))
  await startCamera(services)
  await emitFix(services)
  await deliverFrames(services, 0.9, 30)
  await deliverFrames(services, 0.1, 10)
  await press('Photo')
  await openTab('Find log')

  expect(services.disk.libraryPhotos).toMatchObject([{ bytes: services.camera.originalBytes }])
  expect(screen.getByText('10:42 AM')).toBeOnTheScreen()
  expect(screen.getByText('90%')).toBeOnTheScreen()
})

test('check 7: with location denied, a pin shows an error and creates no spot', async () => {
  const services = await renderApp({ permissions: { location: 'denied' } })
  await press('Pin')

  expect(screen.getByText('No GPS fix — move to a clearing or try again')).toBeOnTheScreen()
  expect(readStoredRecords(services, 'spots')).toEqual([])
})

test('check 8: edits survive a restart, and deleting a spot removes both its finds', async () => {
  const services = await renderApp({
    async seed(app) {
      await app.captureAt(0)
      await app.captureAt(5)
    }
  })
  await openTab('Spots')
  await press(/Spot 1/)
  await press('Rename spot')
  await enterText('Spot name', 'Big poplar')
  await press('Save')
  await press('Producer', 'radio')

  await restartApp(services)
  await openTab('Spots')
  await press(/Big poplar/)
  expect(screen.getByRole('radio', { name: 'Producer' })).toBeChecked()

  await press('Delete spot')
  expect(screen.getByText(/also deletes its 2 finds/)).toBeOnTheScreen()
  await press('Delete')
  expect(screen.getByText(/^No spots yet/)).toBeOnTheScreen()
  await openTab('Find log')
  expect(screen.getByText('No finds yet.')).toBeOnTheScreen()
})

test('check 12: deleting all data shows the empty states and keeps the photo library', async () => {
  const { disk } = await renderApp({
    async seed(app) {
      for (const northM of [0, 100, 200, 300, 400]) await app.captureAt(northM)
    }
  })
  await openTab('Settings')
  await press(/Delete all app data/)
  await press('Delete everything')

  expect(screen.getByText(/Your photo library was left alone/)).toBeOnTheScreen()
  await openTab('Spots')
  expect(screen.getByText(/^No spots yet/)).toBeOnTheScreen()
  await openTab('Find log')
  expect(screen.getByText('No finds yet.')).toBeOnTheScreen()
  expect(disk.files.size).toBe(0)
  expect(disk.libraryPhotos).toHaveLength(5)
})
