import { parseFields } from '../../input'
import { commitChanges } from '../../records'
import { selectIsReadOnly } from '../../runtime'
import { DISCLAIMER_VERSION, settingsChangedInMemory } from '../settingsSlice'

const saveSettings = fields => async dispatch => {
  await dispatch(commitChanges(state => ({ settings: { ...state.settings, ...fields } })))
}

/** The radius and the opt-in change records too: see changeGroupRadius and setContribution. */
export const updateSettings = changes => async dispatch => {
  const fields = parseFields(changes, ['chimeOn', 'chimeVolume', 'threshold', 'units'])
  // A slider step can land on 0.9500000000000001, which is outside THRESHOLD_RANGE.
  if (typeof fields.threshold === 'number') {
    fields.threshold = Math.round(fields.threshold * 100) / 100
  }
  await dispatch(saveSettings(fields))
}

/** Read-only data must stay reachable, so there the step is recorded only until the app closes. */
const saveOnboardingStep = fields => async (dispatch, getState) => {
  if (selectIsReadOnly(getState())) dispatch(settingsChangedInMemory(fields))
  else await dispatch(saveSettings(fields))
}

export const acceptDisclaimer = () =>
  saveOnboardingStep({
    disclaimerAcceptedAt: new Date().toISOString(),
    disclaimerVersion: DISCLAIMER_VERSION
  })

export const completeOnboarding = () =>
  saveOnboardingStep({ onboardingCompletedAt: new Date().toISOString() })
