/**
 * The values of an upload item's `lastError`. They are stored, so never rename one.
 *
 * @typedef {'network' | 'timeout' | 'server-unavailable' | 'unexpected-response' | 'rejected'
 *   | 'file-missing'} UploadErrorCode
 */

export class UploadError extends Error {
  name = 'UploadError'

  /** @param {UploadErrorCode} code */
  constructor(code, message, options) {
    super(message, options)
    this.code = code
  }
}
