import { getPhone, press, waitForText } from '../../../dev/automation'

/** A state that shows `expectedText`, after a press of `buttonName` if one is given. */
function createState(name, device, expectedText, buttonName) {
  return {
    name: `scan-${name}`,
    device,
    async arrange(page) {
      if (buttonName) {
        await waitForText(page, device.scene ? 'Possible ginseng' : 'Scanning')
        await press(page, buttonName)
      }
      await waitForText(page, expectedText)
    }
  }
}

export const SCAN_STATES = [
  createState('loading', { cameraMode: 'starting' }, 'Getting ready'),
  createState('scanning', { scene: 'virginia-creeper' }, 'sweep slowly'),
  createState('detected', { scene: 'ginseng' }, 'Possible ginseng'),
  createState('detected-patch', { scene: 'ginseng-patch' }, 'Possible ginseng'),
  {
    name: 'scan-focus',
    async arrange(page) {
      await waitForText(page, 'Scanning')
      await getPhone(page)
        .getByTestId('focus-area')
        .click({ position: { x: 160, y: 240 } })
    }
  },
  createState('no-fix', { hasFix: false }, 'Scanning'),
  createState('waiting-for-fix', { hasFix: false }, 'Waiting for a GPS fix', 'Pin'),
  createState('pin-saved', { scene: 'ginseng', accuracyM: 12 }, 'Spot saved', 'Pin'),
  createState('pin-low-accuracy', { accuracyM: 85 }, 'Low accuracy', 'Pin'),
  createState('pin-error', { location: 'denied' }, 'No GPS fix', 'Pin'),
  createState('capturing', { scene: 'ginseng', cameraMode: 'slow shutter' }, 'Hold still', 'Photo'),
  createState('photo-saved', { scene: 'ginseng' }, 'Photo saved', 'Photo'),
  createState('photo-no-location', { location: 'denied' }, 'with no location', 'Photo'),
  createState('library-denied', { photoLibrary: 'denied' }, 'kept in Threeprong', 'Photo'),
  createState('storage-error', { isLibraryFull: true }, 'Storage error', 'Photo'),
  createState('camera-denied', { camera: 'denied' }, 'Scanning needs the camera'),
  createState('camera-error', { cameraMode: 'failing' }, 'The camera did not start'),
  createState('detector-unavailable', { modelMode: 'corrupt' }, 'Detector unavailable'),
  createState('low-battery', { batteryPercent: 12 }, 'Battery below 15%'),
  createState('approximate-location', { location: 'approximate' }, 'Precise location is off'),
  createState('no-torch', { hasTorch: false }, 'sweep slowly')
]
