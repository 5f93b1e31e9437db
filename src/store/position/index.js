export { waitForFix } from './actions/waitForFix'
export { watchPosition } from './actions/watchPosition'
export { positionSlice, selectFix } from './positionSlice'
export { createPositionWatcher } from './positionWatcher'
