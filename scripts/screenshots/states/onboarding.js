import { press, waitForText } from '../../../dev/automation'

function createPermissionsState(name, [camera, location, photoLibrary]) {
  return {
    name: `permissions-${name}`,
    data: 'fresh',
    device: { camera, location, photoLibrary },
    async arrange(page) {
      await press(page, 'I understand')
      await waitForText(page, 'Continue to Scan')
    }
  }
}

export const ONBOARDING_STATES = [
  {
    name: 'notice-first-launch',
    data: 'fresh',
    arrange: page => waitForText(page, 'I understand')
  },
  {
    name: 'notice-revised',
    data: 'revised-notice',
    arrange: page => waitForText(page, 'This notice has changed')
  },
  createPermissionsState('not-asked', ['undetermined', 'undetermined', 'undetermined']),
  createPermissionsState('granted', ['granted', 'granted', 'granted']),
  createPermissionsState('denied', ['denied', 'denied', 'denied']),
  createPermissionsState('approximate', ['granted', 'approximate', 'undetermined'])
]
