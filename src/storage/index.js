export * from './constants'
export { encodeChanges, InvalidRecordError } from './encoding'
export { createRepository } from './repository'
export { isValidPosition } from './schema'
