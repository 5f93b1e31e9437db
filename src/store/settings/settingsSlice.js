import { createSlice, isAnyOf } from '@reduxjs/toolkit'

import { changesCommitted, dataDeleted } from '../records'
import { settingsLoaded } from '../runtime'

/** Raise this to show the first-run notice again. */
export const DISCLAIMER_VERSION = 1

export const DEFAULT_SETTINGS = {
  chimeOn: true,
  chimeVolume: 0.8,
  threshold: 0.7,
  groupRadiusM: 50,
  units: 'metric',
  contributeImages: false,
  disclaimerAcceptedAt: null,
  disclaimerVersion: 0,
  onboardingCompletedAt: null
}

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChangedInMemory: (state, { payload: fields }) => ({ ...state, ...fields })
  },
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(settingsLoaded, changesCommitted, dataDeleted),
      (state, { payload }) => payload.settings ?? state
    )
})

export const { settingsChangedInMemory } = settingsSlice.actions

export const selectSettings = state => state.settings

export const selectNeedsDisclaimer = ({ settings }) =>
  settings.disclaimerAcceptedAt === null || settings.disclaimerVersion < DISCLAIMER_VERSION
