import { createSlice } from '@reduxjs/toolkit'

export const positionSlice = createSlice({
  name: 'position',
  initialState: { fix: null },
  reducers: {
    fixChanged(state, { payload: fix }) {
      state.fix = fix
    }
  }
})

export const { fixChanged } = positionSlice.actions

/** `{ lat, lon, accuracyM, altitudeM, timestampMs }`, or null when there is none or it is stale. */
export const selectFix = state => state.position.fix
