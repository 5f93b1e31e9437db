import { setUpFakeTimers } from '../../../test/support/fakeTimers'
import { startTestStore } from '../../../test/support/startTestStore'
import {
  acceptDisclaimer,
  completeOnboarding,
  DEFAULT_SETTINGS,
  deleteAllData,
  DISCLAIMER_VERSION,
  saveVisit,
  selectFindsByTime,
  selectNeedsDisclaimer,
  selectSettings,
  selectSpotCount,
  setContribution,
  updateSettings
} from '..'

setUpFakeTimers()

let app

beforeEach(async () => {
  app = await startTestStore()
})

describe('updateSettings', () => {
  test('persists across a restart', async () => {
    const changes = { chimeOn: false, chimeVolume: 0.3, threshold: 0.85, units: 'imperial' }
    await app.dispatch(updateSettings(changes))
    app = await app.restart()
    expect(app.select(selectSettings)).toEqual({ ...DEFAULT_SETTINGS, ...changes })
  })

  test("rounds a slider's floating-point error", async () => {
    await app.dispatch(updateSettings({ threshold: 0.9500000000000001 }))
    expect(app.select(selectSettings).threshold).toBe(0.95)
  })

  test.each([
    { threshold: 0.4 },
    { chimeVolume: 2 },
    { units: 'furlongs' },
    { contributeImages: true }
  ])('rejects %j', async changes => {
    await expect(app.dispatch(updateSettings(changes))).rejects.toMatchObject({
      code: 'invalid-input'
    })
  })
})

describe('the notice', () => {
  test('is needed until accepted', async () => {
    expect(app.select(selectNeedsDisclaimer)).toBe(true)
    await app.dispatch(acceptDisclaimer())
    expect(app.select(selectNeedsDisclaimer)).toBe(false)
  })

  test('is needed again when the accepted version is older', async () => {
    await app.dispatch(acceptDisclaimer())
    const settings = { ...app.select(selectSettings), disclaimerVersion: DISCLAIMER_VERSION - 1 }
    app.services.disk.entries.set('settings', JSON.stringify(settings))
    app = await app.restart()
    expect(app.select(selectNeedsDisclaimer)).toBe(true)
  })
})

describe('deleteAllData', () => {
  test('removes every record and private file, but no library photo', async () => {
    const { spotId } = await app.captureAt(0)
    await app.dispatch(saveVisit({ spotId }))
    const { entries, files, libraryPhotos } = app.services.disk
    entries.set('spots/unreadable', '{')
    await app.dispatch(deleteAllData())

    expect([...entries.keys()]).toEqual(['schemaVersion', 'settings'])
    expect([app.select(selectSpotCount), files.size, libraryPhotos.length]).toEqual([0, 0, 1])
  })

  test('resets the settings except onboarding progress', async () => {
    await app.dispatch(acceptDisclaimer())
    await app.dispatch(completeOnboarding())
    const onboardedSettings = app.select(selectSettings)
    await app.dispatch(setContribution(true))
    await app.dispatch(updateSettings({ units: 'imperial' }))
    await app.dispatch(deleteAllData())
    expect(app.select(selectSettings)).toEqual(onboardedSettings)
  })

  test('rejects when a private file remains', async () => {
    await app.captureAt(0)
    app.services.faults.failOperations('files.removeFile')
    await expect(app.dispatch(deleteAllData())).rejects.toMatchObject({ code: 'write-failed' })
  })

  test('does not remove an original whose find is not yet stored', async () => {
    const { files } = app.services
    const { writeBytes } = files
    jest.spyOn(files, 'writeBytes').mockImplementationOnce(async (name, bytes) => {
      await writeBytes(name, bytes)
      await app.dispatch(deleteAllData())
    })
    await app.captureAt(0)
    const [find] = app.select(selectFindsByTime)
    expect(app.services.disk.libraryPhotos).toEqual([
      { assetId: find.photoAssetId, bytes: app.services.camera.originalBytes }
    ])
  })
})
