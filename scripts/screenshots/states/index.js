import { ANY_SCREEN_STATES } from './anyScreen'
import { FIND_STATES } from './finds'
import { GUIDE_STATES } from './guide'
import { ONBOARDING_STATES } from './onboarding'
import { SCAN_STATES } from './scan'
import { SETTINGS_STATES } from './settings'
import { SPOT_STATES } from './spots'

/**
 * Every screen state, as `{ name, data, device, arrange(page) }`. `data` and `device` go to
 * `openApp`, and `arrange` resolves once the state is visible. The accessibility test uses them too.
 */
export const SCREEN_STATES = [
  ...ONBOARDING_STATES,
  ...SCAN_STATES,
  ...SPOT_STATES,
  ...FIND_STATES,
  ...GUIDE_STATES,
  ...SETTINGS_STATES,
  ...ANY_SCREEN_STATES
]
