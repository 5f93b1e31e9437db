import { UploadError } from '../../../src/upload'

export function createFakeUploader(files) {
  const uploader = {
    /** 'success', 'hang' until aborted, or an UploadErrorCode. */
    outcome: 'success',
    /** `{ name, bytes, signal }` of every request. */
    requests: [],
    async uploadImage(name, { signal } = {}) {
      const { outcome } = uploader
      const request = { name, bytes: null, signal }
      uploader.requests.push(request)
      request.bytes = await files.readBytes(name)
      if (outcome === 'success') return
      if (outcome !== 'hang') throw new UploadError(outcome, `Injected upload error ${outcome}`)
      if (!signal.aborted) await new Promise(resolve => signal.addEventListener('abort', resolve))
      throw new UploadError('network', 'The request was aborted')
    }
  }
  return uploader
}
