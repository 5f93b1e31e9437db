import { openTab, press, updateDevice, waitForText } from '../../../dev/automation'
import { defineTabStates } from './defineTabStates'

const createState = defineTabStates('Spots', 'any')

export const ANY_SCREEN_STATES = [
  createState('loading', [], 'Opening your log', { device: { storageMode: 'slow reads' } }),
  createState('unreadable-records', [], 'could not be read', { data: 'unreadable' }),
  createState('read-only', [], 'saved by a newer Threeprong', { data: 'newer-version' }),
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
