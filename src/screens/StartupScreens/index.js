export { StartupGate } from './StartupGate'
export { UnexpectedErrorScreen } from './UnexpectedErrorScreen'
