/** The values of an upload item's `lastError`. They are stored, so never rename one. */
export const UPLOAD_ERROR_CODES = [
  'network',
  'timeout',
  'server-unavailable',
  'unexpected-response',
  'rejected',
  'file-missing'
]

export class UploadError extends Error {
  name = 'UploadError'

  /** @param {string} code One of UPLOAD_ERROR_CODES. */
  constructor(code, message, options) {
    super(message, options)
    this.code = code
  }
}
