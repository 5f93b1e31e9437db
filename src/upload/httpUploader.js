import pTimeout from 'p-timeout'

import { UploadError } from './errors'

/** @typedef {import('./api').paths} ApiPaths */

/**
 * @typedef {object} Uploader
 * @property {(name: string, options?: { signal?: AbortSignal }) => Promise<void>} uploadImage
 *   Sends the JPEG `name` from `files`. Resolves once the server has stored it, and otherwise
 *   rejects with an UploadError.
 */

/** @type {keyof ApiPaths} */
const CONTRIBUTIONS_PATH = '/contributions'
const DEFAULT_TIMEOUT_MS = 120_000

// The platform defaults would reveal the OS version and the user's language.
const FIXED_HEADERS = {
  Accept: 'application/json',
  'Accept-Language': 'en',
  'User-Agent': 'Threeprong'
}

/** Native HTTP clients report a URL with a lowercase host and no default port. */
const normalizeUrl = url => url.toLowerCase().replace(/:(80|443)\//, '/')

function checkResponse({ status, url }, requestUrl) {
  // React Native ignores the `redirect` option, so a followed redirect shows only in `url`.
  if (normalizeUrl(url) !== normalizeUrl(requestUrl)) {
    throw new UploadError('unexpected-response', `Request was redirected; final status ${status}`)
  }
  if (status === 201) return
  const message = `Expected status 201, received ${status}`
  if (status >= 500) throw new UploadError('server-unavailable', message)
  throw new UploadError(status >= 400 ? 'rejected' : 'unexpected-response', message)
}

/** @returns {Uploader} */
export function createHttpUploader({ baseUrl, files, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  const requestUrl = baseUrl.replace(/\/+$/, '') + CONTRIBUTIONS_PATH

  async function postImage(name, signal) {
    try {
      const body = new FormData()
      body.append('image', await files.createFormPart(name))
      return await fetch(requestUrl, {
        method: 'POST',
        headers: FIXED_HEADERS,
        body,
        credentials: 'omit',
        redirect: 'manual',
        signal
      })
    } catch (cause) {
      throw new UploadError('network', `POST ${CONTRIBUTIONS_PATH} failed`, { cause })
    }
  }

  async function uploadImage(name, { signal } = {}) {
    const controller = new AbortController()
    const abortRequest = () => controller.abort()
    if (signal?.aborted) abortRequest()
    signal?.addEventListener('abort', abortRequest)
    try {
      const response = await pTimeout(postImage(name, controller.signal), {
        milliseconds: timeoutMs,
        message: new UploadError('timeout', `No response within ${timeoutMs} ms`)
      })
      checkResponse(response, requestUrl)
    } finally {
      signal?.removeEventListener('abort', abortRequest)
      // Cancels a request that timed out, and releases an unread response body.
      abortRequest()
    }
  }

  return { uploadImage }
}
