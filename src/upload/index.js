export { UploadError } from './errors'
export { createHttpUploader } from './httpUploader'
export { applyAttemptResult, getRemainingDelayMs } from './retryPolicy'
export { writeUploadCopy } from './uploadCopy'
