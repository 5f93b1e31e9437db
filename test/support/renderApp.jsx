import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { TabView } from 'react-native-tab-view'

import { App } from '../../src/App'
import { acceptDisclaimer, completeOnboarding } from '../../src/store'
import { createFakeServices } from './createFakeServices'
import { getPositionAt, startTestStore } from './startTestStore'

/** Advances Jest's fake timers, and lets pending promises and renders finish. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs))
}

/** Runs `action`, such as a fake service's event, and lets the app react to it. */
export async function runAction(action) {
  // The action's own promise is not awaited, because it may be waiting for a fake timer.
  await act(async () => {
    action()
  })
  await advanceTime()
}

/** Presses the control of `role` whose accessible name equals or matches `name`. */
export function press(name, role = 'button') {
  return runAction(() => fireEvent.press(screen.getByRole(role, { name })))
}

export function openTab(name) {
  return press(name, 'tab')
}

export function enterText(label, text) {
  return runAction(() => fireEvent.changeText(screen.getByLabelText(label), text))
}

/** Until it has a layout, the tab view unmounts every tab but the focused one. */
function layOutTabs() {
  const tabView = screen.UNSAFE_queryByType(TabView)
  const nativeEvent = { layout: { width: 390, height: 844 } }
  if (tabView) fireEvent(tabView.children[0], 'layout', { nativeEvent })
}

/** Renders the app over `services` with fake timers, and resolves once it has started. */
export async function launchApp(services) {
  jest.useFakeTimers({ now: Date.now() })
  render(<App services={services} />)
  await advanceTime(100)
  layOutTabs()
  return services
}

/**
 * Renders the app past onboarding, and resolves to its fake services. `seed` receives a test store
 * on the same disk beforehand, and the other options go to createFakeServices.
 */
export async function renderApp({ seed, ...options } = {}) {
  jest.useFakeTimers()
  const seedStore = await startTestStore()
  await seedStore.dispatch(acceptDisclaimer())
  await seedStore.dispatch(completeOnboarding())
  await seed?.(seedStore)
  seedStore.stop()
  return launchApp(createFakeServices({ disk: seedStore.services.disk, ...options }))
}

/** Unmounts the app and launches it again on the same disk. */
export function restartApp(services) {
  screen.unmount()
  return launchApp(createFakeServices({ disk: services.disk }))
}

export function startCamera(services, { hasTorch = true, detectorStatus = 'ready' } = {}) {
  return runAction(() => {
    services.camera.previewProps.onStarted({ hasTorch })
    services.camera.previewProps.onDetectorStatus(detectorStatus)
  })
}

/** Delivers `frameCount` frames that score `score`, at 20 frames/s. */
export async function deliverFrames(services, score, frameCount) {
  const boxes = score >= 0.5 ? [{ x: 0.25, y: 0.5, w: 0.5, h: 0.25, score }] : []
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
    act(() => services.camera.previewProps.onDetection({ score, boxes }))
    await advanceTime(50)
  }
}

/** Reports a fix `northM` meters north of the default position. */
export function emitFix(services, northM = 0, fields = {}) {
  return runAction(() => services.location.emitFix({ ...getPositionAt(northM), ...fields }))
}

/** Returns the records of `table` that are on the fake disk. */
export function readStoredRecords({ disk }, table) {
  const entries = [...disk.entries].filter(([key]) => key.startsWith(`${table}/`))
  return entries.map(([, value]) => JSON.parse(value))
}
