import { AboutScreen } from './screens/AboutScreen'
import { LicensesScreen } from './screens/LicensesScreen'
import { PermissionSettingsScreen } from './screens/PermissionSettingsScreen'

export { SettingsScreen } from './screens/SettingsScreen'

export const SETTINGS_ROUTES = [
  { name: 'About', component: AboutScreen },
  { name: 'Licenses', component: LicensesScreen },
  { name: 'PermissionSettings', component: PermissionSettingsScreen }
]
