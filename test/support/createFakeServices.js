import { createHttpUploader } from '../../src/upload'
import { createFakeCamera } from './fakes/camera'
import {
  createFakeDisk,
  createFakeFiles,
  createFakePhotoLibrary,
  createFakeStorage,
  createFaultInjector
} from './fakes/disk'
import {
  createFakeAppState,
  createFakeLocation,
  createFakeNetwork,
  createFakeOrientation
} from './fakes/sensors'
import { createFakePermissions, createFakeSystemServices } from './fakes/system'
import { createFakeUploader } from './fakes/uploader'

export { DEFAULT_POSITION } from './fakes/sensors'

/**
 * In-memory fakes of every service in docs/services.md. Each fake carries its own test controls,
 * such as `location.emitFix()` and `network.setOnline()`; see ./fakes/. Two properties are not
 * services: `disk` holds what was stored, and `faults` fails or delays access to it.
 *
 * @param {object} [options]
 * @param {object} [options.disk] The `disk` of earlier services, to simulate a restart.
 * @param {object} [options.permissions] Statuses by name; the default is 'granted'.
 * @param {boolean} [options.isOnline]
 * @param {string} [options.uploadBaseUrl] Selects the real HTTP uploader instead of the fake.
 */
export function createFakeServices({
  disk = createFakeDisk(),
  permissions,
  isOnline = true,
  uploadBaseUrl
} = {}) {
  const faults = createFaultInjector()
  const files = createFakeFiles(disk, faults)
  return {
    disk,
    faults,
    storage: createFakeStorage(disk, faults),
    files,
    photoLibrary: createFakePhotoLibrary(disk, faults, files),
    camera: createFakeCamera(files),
    permissions: createFakePermissions(permissions),
    location: createFakeLocation(),
    orientation: createFakeOrientation(),
    network: createFakeNetwork(isOnline),
    appState: createFakeAppState(),
    ...createFakeSystemServices(),
    uploader: uploadBaseUrl
      ? createHttpUploader({ baseUrl: uploadBaseUrl, files })
      : createFakeUploader(files)
  }
}
