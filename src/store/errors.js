export const ERROR_CODES = [
  'no-fix',
  'write-failed',
  'read-only',
  'capture-failed',
  'storage-full',
  'library-denied',
  'not-found',
  'invalid-input'
]

/** What every thunk rejects with. Messages never contain coordinates or the user's text. */
export class StoreError extends Error {
  name = 'StoreError'

  /** @param {string} code One of ERROR_CODES. */
  constructor(code, message, options) {
    super(message, options)
    this.code = code
  }
}
