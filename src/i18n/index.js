export * from './formatDate'
export * from './formatDistance'
export * from './formatLabels'
export { i18n } from './i18n'
