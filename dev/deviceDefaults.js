export const DEVICE_STATE_KEY = 'threeprong-device'

export const DEFAULT_DEVICE_STATE = {
  colorScheme: 'system',
  fontScale: 1,

  scene: 'ginseng',
  cameraMode: 'working',
  modelMode: 'working',
  hasTorch: true,

  hasFix: true,
  lat: 38.12307,
  lon: -80.54373,
  accuracyM: 9,
  hasCompass: true,
  headingDegrees: 20,
  pitchDegrees: 0,

  camera: 'undetermined',
  location: 'undetermined',
  photoLibrary: 'undetermined',
  promptAnswer: 'granted',
  settingsVisitCount: 0,

  batteryPercent: 80,
  isForeground: true,
  isSilenced: false,
  isOnline: true,
  hasMapApp: true,
  hasUploadAddress: true,
  storageMode: 'working',
  isLibraryFull: false,
  isRenderFailing: false,

  // Outputs of the stand-in services.
  chimeCount: 0,
  tickCount: 0,
  libraryPhotoCount: 0,
  isKeptAwake: false,
  mapCoordinates: ''
}
