import { screen } from '@testing-library/react-native'

import { createFakeServices } from '../../../test/support/createFakeServices'
import { emitFix, launchApp, openTab, press, renderApp } from '../../../test/support/renderApp'

/** Returns new services over a disk that holds an onboarded app with one spot. */
async function createServicesWithSpot() {
  const { disk } = await renderApp({ seed: app => app.pinAt(0) })
  screen.unmount()
  return createFakeServices({ disk })
}

async function launchWithPausedLog() {
  const services = await createServicesWithSpot()
  services.faults.pauseWhen(operation => operation === 'storage.getAllKeys')
  return launchApp(services)
}

test('Pin works while the log is still loading', async () => {
  await emitFix(await launchWithPausedLog(), 500)
  await press('Pin')

  expect(screen.getByText(/Spot saved/)).toBeOnTheScreen()
})

test('Spots shows a loading state, not its empty state, while the log loads', async () => {
  await launchWithPausedLog()
  await openTab('Spots')

  expect(screen.getByText('Opening your log…')).toBeOnTheScreen()
})

test('a failed start can be retried', async () => {
  const services = await createServicesWithSpot()
  services.faults.failOperations('storage.getMany')
  await launchApp(services)
  services.faults.clear()
  await press('Try again')
  await openTab('Spots')

  expect(screen.getByText('Spot 1')).toBeOnTheScreen()
})

test('an unexpected error offers a way back to Scan', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {})
  const services = await createServicesWithSpot()
  const { Preview } = services.camera
  services.camera.Preview = () => {
    throw new Error('Injected render failure')
  }
  await launchApp(services)
  services.camera.Preview = Preview
  await press('Back to Scan')
  consoleError.mockRestore()

  expect(screen.getByRole('button', { name: 'Pin' })).toBeOnTheScreen()
})
