import { screen } from '@testing-library/react-native'

import { createFakeServices } from '../../../test/support/createFakeServices'
import { launchApp, press, renderApp, restartApp, runAction } from '../../../test/support/renderApp'

async function openPermissions(permissions) {
  const services = await launchApp(createFakeServices({ permissions }))
  await press('I understand')
  return services
}

test('the first launch shows the notice with the pre-harvest checklist', async () => {
  await launchApp(createFakeServices())

  expect(screen.getByText('It assists. You decide.')).toBeOnTheScreen()
  expect(screen.getByText('Replant the red berries')).toBeOnTheScreen()
})

test('a completed onboarding is not shown after a restart', async () => {
  const services = await openPermissions()
  await press('Continue to Scan')
  await restartApp(services)

  expect(screen.getByRole('button', { name: 'Pin' })).toBeOnTheScreen()
})

test('the notice returns when the accepted version is older than the current one', async () => {
  await renderApp({
    seed({ services: { disk } }) {
      const settings = JSON.parse(disk.entries.get('settings'))
      disk.entries.set('settings', JSON.stringify({ ...settings, disclaimerVersion: 0 }))
    }
  })

  expect(screen.getByText(/This notice has changed/)).toBeOnTheScreen()
})

test('a permission that was not asked for has a button that requests it', async () => {
  const services = await openPermissions({ camera: 'undetermined' })
  await press('Allow camera')

  expect(services.permissions.statuses.camera).toBe('granted')
})

test('a denied permission links to the system settings', async () => {
  const services = await openPermissions({ location: 'denied' })
  await press('Open settings')

  expect(services.permissions.openSettingsCount).toBe(1)
})

test('returning from the system settings refreshes the statuses', async () => {
  const services = await openPermissions({ location: 'denied' })
  await runAction(() => services.appState.setForeground(false))
  services.permissions.statuses.location = 'granted'
  await runAction(() => services.appState.setForeground(true))

  expect(screen.getAllByText('Allowed')).toHaveLength(3)
})

test('approximate location is explained', async () => {
  await openPermissions({ location: 'approximate' })

  expect(screen.getByText(/too rough to find a patch again/)).toBeOnTheScreen()
})
