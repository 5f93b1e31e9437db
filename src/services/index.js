import { uploadBaseUrl } from '../../app.json'
import { createAppState } from './appState'
import { createCamera } from './camera'
import { createChime } from './chime'
import { createDevice } from './device'
import { createFiles } from './files'
import { haptics } from './haptics'
import { keepAwake } from './keepAwake'
import { location } from './location'
import { maps } from './maps'
import { createNetwork } from './network'
import { orientation } from './orientation'
import { createPermissions } from './permissions'
import { createPhotoLibrary } from './photoLibrary'
import { createStorage } from './storage'
import { createUploader } from './uploader'

/** Returns the phone's implementation of docs/services.md. Call it once. */
export function createNativeServices() {
  const files = createFiles()
  const permissions = createPermissions()
  return {
    appState: createAppState(permissions),
    camera: createCamera(files),
    chime: createChime(),
    device: createDevice(),
    files,
    haptics,
    keepAwake,
    location,
    maps,
    network: createNetwork(),
    orientation,
    permissions,
    photoLibrary: createPhotoLibrary(files),
    storage: createStorage(),
    uploader: createUploader({ baseUrl: uploadBaseUrl, files, isRelease: !__DEV__ })
  }
}
