import { screen } from '@testing-library/react-native'

import { createFakeServices } from '../../../test/support/createFakeServices'
import {
  advanceTime,
  emitFix,
  launchApp,
  openTab,
  press,
  readStoredRecords,
  renderApp,
  startCamera
} from '../../../test/support/renderApp'
import { MODEL_VERSION } from '../../detection'
import { renameCluster } from '../../store'

async function renderSettings(options) {
  const services = await renderApp(options)
  await openTab('Settings')
  return services
}

const readSettings = ({ disk }) => JSON.parse(disk.entries.get('settings'))

test('the threshold is stored on OK', async () => {
  const services = await renderSettings()
  await press(/Detection threshold/)
  await press('Increase Detection threshold')
  await press('OK')

  expect(readSettings(services).threshold).toBe(0.75)
})

test('the threshold stops at 50%', async () => {
  await renderSettings()
  await press(/Detection threshold/)
  for (let step = 0; step < 4; step += 1) await press('Decrease Detection threshold')

  expect(screen.getByText('50%')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Decrease Detection threshold' })).toBeDisabled()
})

test('changing the volume previews the chime', async () => {
  const { chime } = await renderSettings()
  await press(/Chime volume/)
  await press('Decrease Chime volume')

  expect(chime.playedVolumes).toEqual([0.75])
})

test("Cancel discards a dialog's draft", async () => {
  const services = await renderSettings()
  await press(/Units/)
  await press(/Imperial/, 'radio')
  await press('Cancel')

  expect(readSettings(services).units).toBe('metric')
})

test('imperial units apply to the grouping radius', async () => {
  await renderSettings()
  await press(/Units/)
  await press(/Imperial/, 'radio')
  await press('OK')

  expect(screen.getByText('164 ft')).toBeOnTheScreen()
})

describe('a radius that merges two named areas', () => {
  async function chooseMergingRadius() {
    const services = await renderSettings({
      async seed(app) {
        await app.dispatch(renameCluster((await app.pinAt(0)).clusterId, 'Lower bench'))
        await app.dispatch(renameCluster((await app.pinAt(80)).clusterId, 'Upper bench'))
      }
    })
    await press(/Grouping radius/)
    await press('100 m', 'radio')
    await press('OK')
    return services
  }

  test('names the area that would be lost before changing anything', async () => {
    const services = await chooseMergingRadius()

    expect(screen.getByText('Upper bench')).toBeOnTheScreen()
    expect(readStoredRecords(services, 'clusters')).toHaveLength(2)
  })

  test('merges them once confirmed', async () => {
    const services = await chooseMergingRadius()
    await press('Regroup')

    expect(readStoredRecords(services, 'clusters')).toMatchObject([{ name: 'Lower bench' }])
  })
})

describe('contribution', () => {
  async function contributePhoto(outcome, options) {
    const services = await renderSettings(options)
    services.uploader.outcome = outcome
    await press(/Contribute photos/, 'switch')
    await press('Contribute')
    await openTab('Scan')
    await startCamera(services)
    await emitFix(services)
    await press('Photo')
    await openTab('Settings')
    return services
  }

  test('stays off until the consent text is accepted', async () => {
    const services = await renderSettings()
    await press(/Contribute photos/, 'switch')

    expect(screen.getByText(/surroundings that someone could recognize/)).toBeOnTheScreen()
    expect(readSettings(services).contributeImages).toBe(false)
  })

  test('shows a photo that waits for its next attempt', async () => {
    await contributePhoto('server-unavailable')

    expect(screen.getByText(/1 photo waiting · next try at/)).toBeOnTheScreen()
  })

  test('shows a photo that waits for a connection', async () => {
    await contributePhoto('success', { isOnline: false })

    expect(screen.getByText('1 photo waiting for a connection')).toBeOnTheScreen()
  })

  test('sends a failed photo again on request', async () => {
    const { uploader } = await contributePhoto('rejected')
    uploader.outcome = 'success'
    await press('Try again')
    await advanceTime(100)

    expect(screen.getByText(/1 photo sent/)).toBeOnTheScreen()
  })

  test('is unavailable in a build with no upload address', async () => {
    const { disk } = await renderApp()
    screen.unmount()
    await launchApp({ ...createFakeServices({ disk }), uploader: null })
    await openTab('Settings')

    expect(screen.getByText(/Unavailable in this build/)).toBeOnTheScreen()
  })
})

test('Settings says that losing the phone or uninstalling loses the spots', async () => {
  await renderSettings()

  expect(screen.getByText(/lose the phone or uninstall the app/)).toBeOnTheScreen()
})

test('the app and model versions are shown', async () => {
  await renderSettings()

  expect(screen.getByText(`App 1.0.0 · Detector ${MODEL_VERSION}`)).toBeOnTheScreen()
})

test("a package's license text can be opened", async () => {
  await renderSettings()
  await press(/About Threeprong/)
  await press(/Licenses/)
  await press(/@babel\/runtime/)

  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen()
})
