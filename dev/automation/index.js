export { findAccessibilityViolations } from './accessibility'
export { launchPreview } from './launchPreview'
export * from './pageActions'
export { buildPreview, waitForOutput } from './previewServer'
