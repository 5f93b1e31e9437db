import { SCENE_URLS } from '../services/camera/scenes'

const PERMISSION_STATUSES = ['undetermined', 'granted', 'denied']

/** Each control edits the device state at `key`. A control with `isOutput` only displays it. */
export const CONTROL_GROUPS = {
  Camera: [
    { key: 'scene', label: 'Scene', options: [...Object.keys(SCENE_URLS), 'webcam'] },
    { key: 'photo', label: 'Your photo', isPhoto: true },
    {
      key: 'cameraMode',
      label: 'Camera',
      options: ['working', 'starting', 'slow shutter', 'failing']
    },
    { key: 'modelMode', label: 'Model file', options: ['working', 'corrupt'] },
    { key: 'hasTorch', label: 'Has a torch' }
  ],
  Position: [
    { key: 'hasFix', label: 'Has a GPS fix' },
    { key: 'lat', label: 'Latitude', number: { step: 0.0001, min: -90, max: 90 } },
    { key: 'lon', label: 'Longitude', number: { step: 0.0001, min: -180, max: 180 } },
    { key: 'accuracyM', label: 'Accuracy (m)', number: { min: 1 } },
    { key: 'hasCompass', label: 'Has a compass' },
    { key: 'headingDegrees', label: 'Heading', number: { type: 'range', min: 0, max: 359 } },
    { key: 'pitchDegrees', label: 'Pitch', number: { type: 'range', min: -45, max: 90 } }
  ],
  Permissions: [
    { key: 'camera', label: 'Camera access', options: PERMISSION_STATUSES, isPermission: true },
    {
      key: 'location',
      label: 'Location access',
      options: [...PERMISSION_STATUSES, 'approximate'],
      isPermission: true
    },
    {
      key: 'photoLibrary',
      label: 'Library access',
      options: PERMISSION_STATUSES,
      isPermission: true
    },
    { key: 'promptAnswer', label: 'Answer to prompts', options: ['granted', 'denied'] }
  ],
  System: [
    { key: 'colorScheme', label: 'Color scheme', options: ['system', 'light', 'dark'] },
    { key: 'fontScale', label: 'Font scale', number: { type: 'range', min: 1, max: 2, step: 0.1 } },
    { key: 'batteryPercent', label: 'Battery (%)', number: { min: 0, max: 100 } },
    { key: 'isForeground', label: 'In the foreground' },
    { key: 'isSilenced', label: 'Silent switch' },
    { key: 'isOnline', label: 'Online' },
    { key: 'hasMapApp', label: 'Has a map app' }
  ],
  Faults: [
    {
      key: 'storageMode',
      label: 'Storage',
      options: ['working', 'failing writes', 'failing reads', 'slow reads']
    },
    { key: 'isLibraryFull', label: 'Photo library is full' },
    { key: 'isRenderFailing', label: 'Scan throws while rendering' },
    { key: 'hasUploadAddress', label: 'Upload address is set (reload)' }
  ],
  Outputs: [
    { key: 'chimeCount', label: 'Chimes', isOutput: true },
    { key: 'tickCount', label: 'Haptic ticks', isOutput: true },
    { key: 'libraryPhotoCount', label: 'Photos in the library', isOutput: true },
    { key: 'isKeptAwake', label: 'Screen kept awake', isOutput: true },
    { key: 'mapCoordinates', label: 'Sent to the map app', isOutput: true }
  ]
}
