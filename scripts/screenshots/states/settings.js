import { defineTabStates } from './defineTabStates'

const createState = defineTabStates('Settings', 'settings')

const CONTRIBUTE_SWITCH = ['Contribute photos', 'switch']
const AT_QUEUE = { scrollTarget: 'Improve the detector' }

export const SETTINGS_STATES = [
  createState('defaults', [], 'Detection threshold'),
  createState('volume', [['Chime volume']], 'Play the chime'),
  createState('threshold', [['Detection threshold']], 'The default is'),
  createState('radius', [['Grouping radius']], 'form one area'),
  createState(
    'radius-loses-name',
    [['Grouping radius'], ['200 m', 'radio'], [/^OK$/]],
    'some areas merge'
  ),
  createState('units', [['Units']], 'Feet and miles'),
  createState('consent', [CONTRIBUTE_SWITCH], 'Contribute your photos?'),
  createState('queue-empty', [CONTRIBUTE_SWITCH, ['Contribute']], 'Nothing waiting', AT_QUEUE),
  createState('queue-waiting', [], 'next try at', { ...AT_QUEUE, data: 'waiting-upload' }),
  createState('queue-offline', [], 'waiting for a connection', {
    ...AT_QUEUE,
    data: 'waiting-upload',
    device: { isOnline: false }
  }),
  createState('queue-failed', [], 'could not be sent', { ...AT_QUEUE, data: 'failed-upload' }),
  createState('contribution-unavailable', [], 'Unavailable in this build', {
    ...AT_QUEUE,
    device: { hasUploadAddress: false }
  }),
  createState('delete-all', [['Delete all app data']], 'cannot be undone'),
  createState(
    'delete-all-result',
    [['Delete all app data'], ['Delete everything']],
    'All app data deleted'
  ),
  createState('permissions', [['Permissions']], 'Required for scanning'),
  createState('about', [['About Threeprong']], 'Detector version'),
  createState('licenses', [['About Threeprong'], ['Licenses']], 'MIT'),
  createState('license-text', [['About Threeprong'], ['Licenses'], ['MIT']], 'Permission is')
]
