import { createHttpUploader } from '../upload'
import { validateUploadBaseUrl } from './uploadBaseUrl'

export function createUploader({ baseUrl, files, isRelease }) {
  validateUploadBaseUrl(baseUrl, { isRelease })
  return baseUrl === null ? null : createHttpUploader({ baseUrl, files })
}
