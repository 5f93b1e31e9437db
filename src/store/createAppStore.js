import { combineSlices, configureStore } from '@reduxjs/toolkit'

import { createRepository, TABLE_NAMES } from '../storage'
import { clustersSlice } from './clusters'
import { findsSlice } from './finds'
import { permissionsSlice } from './permissions'
import { createPositionWatcher, positionSlice } from './position'
import { changesCommitted, logLoaded } from './records'
import { runtimeSlice } from './runtime'
import { settingsSlice } from './settings'
import { spotsSlice } from './spots'
import { uploadsSlice } from './uploads'
import { visitsSlice } from './visits'

const rootReducer = combineSlices(
  clustersSlice,
  findsSlice,
  permissionsSlice,
  positionSlice,
  runtimeSlice,
  settingsSlice,
  spotsSlice,
  uploadsSlice,
  visitsSlice
)

// The repository has validated and serialized every record, so traversing the tables again on each
// action would only cost time. The immutability check skips them because they are frozen.
const SERIALIZABLE_CHECK = {
  ignoredActions: [changesCommitted.type, logLoaded.type],
  ignoredPaths: TABLE_NAMES
}

/** State that thunks share and that cannot be serialized or is never rendered. */
function createSession() {
  return {
    isStarted: false,
    stopCallbacks: new Set(),
    pendingLoad: null,
    lastPinnedSpotId: null,
    pendingLibrarySaves: new Map(),
    reservedFileNames: new Set()
  }
}

/** Creates the store over the `services` of docs/services.md. Dispatch startApp() next. */
export function createAppStore(services) {
  const extraArgument = {
    services,
    repository: createRepository(services.storage),
    session: createSession()
  }
  const store = configureStore({
    reducer: rootReducer,
    // The DevTools extension would receive coordinates.
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ thunk: { extraArgument }, serializableCheck: SERIALIZABLE_CHECK })
  })
  extraArgument.subscribe = store.subscribe
  extraArgument.positionWatcher = createPositionWatcher(store, services)
  return store
}
