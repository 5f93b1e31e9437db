import { createInstance } from 'i18next'

import checkPlant from './en/checkPlant.json'
import common from './en/common.json'
import finds from './en/finds.json'
import guide from './en/guide.json'
import lookalikes from './en/lookalikes.json'
import onboarding from './en/onboarding.json'
import scan from './en/scan.json'
import settings from './en/settings.json'
import spotDetail from './en/spotDetail.json'
import spots from './en/spots.json'
import visits from './en/visits.json'

const translation = {
  checkPlant,
  common,
  finds,
  guide,
  lookalikes,
  onboarding,
  scan,
  settings,
  spotDetail,
  spots,
  visits
}

export const i18n = createInstance()

i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt the user's labels.
  interpolation: { escapeValue: false }
})
