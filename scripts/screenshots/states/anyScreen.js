import { openTab, press, updateDevice, waitForText } from '../../../dev/automation'

function createSpotsState(name, options, expectedText) {
  return {
    name: `any-${name}`,
    data: 'sample',
    ...options,
    async arrange(page) {
      await openTab(page, 'Spots')
      await waitForText(page, expectedText)
    }
  }
}

export const ANY_SCREEN_STATES = [
  createSpotsState('loading', { device: { storageMode: 'slow reads' } }, 'Opening your log'),
  createSpotsState('unreadable-records', { data: 'unreadable' }, 'could not be read'),
  createSpotsState('read-only', { data: 'newer-version' }, 'saved by a newer Threeprong'),
  {
    name: 'any-failed-read',
    device: { storageMode: 'failing reads' },
    arrange: page => waitForText(page, 'could not be opened')
  },
  {
    name: 'any-failed-write',
    async arrange(page) {
      await openTab(page, 'Settings')
      await updateDevice(page, { storageMode: 'failing writes' })
      await press(page, 'Sounds at possible ginseng', 'switch')
      await waitForText(page, 'could not be saved')
    }
  },
  {
    name: 'any-unexpected-error',
    device: { isRenderFailing: true },
    arrange: page => waitForText(page, 'Back to Scan')
  }
]
