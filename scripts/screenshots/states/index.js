import { ANY_SCREEN_STATES } from './anyScreen'
import { GUIDE_STATES } from './guide'
import { LOG_STATES } from './log'
import { ONBOARDING_STATES } from './onboarding'
import { SCAN_STATES } from './scan'
import { SETTINGS_STATES } from './settings'

/**
 * Every screen state, as `{ name, data, device, arrange(page) }`. `data` and `device` go to
 * `openApp`, and `arrange` resolves once the state is visible. The accessibility test uses them too.
 */
export const SCREEN_STATES = [
  ...ONBOARDING_STATES,
  ...SCAN_STATES,
  ...LOG_STATES,
  ...GUIDE_STATES,
  ...SETTINGS_STATES,
  ...ANY_SCREEN_STATES
]
