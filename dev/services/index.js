import { createHttpUploader } from '../../src/upload'
import { device } from '../device'
import { createCamera } from './camera/createCamera'
import { createFiles } from './files'
import * as sensors from './sensors'
import { storage } from './storage'
import * as system from './system'

/** Returns browser implementations of the interface in docs/services.md. */
export async function createStandInServices() {
  const files = await createFiles()
  const { deviceInfo, ...systemServices } = system
  return {
    ...sensors,
    ...systemServices,
    camera: createCamera(files),
    device: deviceInfo,
    files,
    storage,
    uploader: device.getState().hasUploadAddress
      ? createHttpUploader({ baseUrl: `${window.location.origin}/api`, files })
      : null
  }
}
