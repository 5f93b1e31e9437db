import { createSlice } from '@reduxjs/toolkit'

import { dataDeleted, logLoaded } from '../records/recordActions'

export const runtimeSlice = createSlice({
  name: 'runtime',
  initialState: {
    settingsStatus: 'loading',
    logStatus: 'loading',
    hasUnreadableSettings: false,
    unreadableRecordCount: 0,
    isReadOnly: false,
    isForeground: true,
    isOnline: false,
    unlocatedFindNoticeId: null
  },
  reducers: {
    loadStarted(state) {
      if (state.settingsStatus === 'failed') state.settingsStatus = 'loading'
      state.logStatus = 'loading'
    },
    loadFailed(state) {
      if (state.settingsStatus === 'loading') state.settingsStatus = 'failed'
      state.logStatus = 'failed'
    },
    settingsLoaded(state, { payload }) {
      state.settingsStatus = 'ready'
      state.hasUnreadableSettings = payload.hasUnreadableSettings
      state.isReadOnly = payload.isReadOnly
    },
    foregroundChanged(state, { payload: isForeground }) {
      state.isForeground = isForeground
    },
    connectionChanged(state, { payload: isOnline }) {
      state.isOnline = isOnline
    },
    unlocatedFindNoticeChanged(state, { payload: findId }) {
      state.unlocatedFindNoticeId = findId
    }
  },
  extraReducers: builder =>
    builder
      .addCase(logLoaded, (state, { payload }) => {
        state.logStatus = 'ready'
        state.unreadableRecordCount = payload.unreadableCount
      })
      .addCase(dataDeleted, state => {
        state.logStatus = 'ready'
        state.hasUnreadableSettings = false
        state.unreadableRecordCount = 0
      })
})

export const {
  connectionChanged,
  foregroundChanged,
  loadFailed,
  loadStarted,
  settingsLoaded,
  unlocatedFindNoticeChanged
} = runtimeSlice.actions

export const selectSettingsStatus = state => state.runtime.settingsStatus
export const selectLogStatus = state => state.runtime.logStatus
export const selectIsLogReady = state => selectLogStatus(state) === 'ready'
export const selectIsReadOnly = state => state.runtime.isReadOnly
export const selectIsForeground = state => state.runtime.isForeground
export const selectIsOnline = state => state.runtime.isOnline

export const selectUnreadableCount = ({ runtime }) =>
  runtime.unreadableRecordCount + (runtime.hasUnreadableSettings ? 1 : 0)
