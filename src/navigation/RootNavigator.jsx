import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useSelector } from 'react-redux'

import { CheckPlantScreen } from '../screens/CheckPlantScreen'
import { FindDetailScreen } from '../screens/FindDetailScreen'
import { GUIDE_ROUTES } from '../screens/GuideScreens'
import { NoticeScreen, PermissionsScreen } from '../screens/OnboardingScreens'
import { SETTINGS_ROUTES } from '../screens/SettingsScreens'
import { SpotDetailScreen } from '../screens/SpotDetailScreen'
import { AttachFindScreen } from '../screens/SpotsScreen'
import { VisitScreen } from '../screens/VisitScreen'
import { selectNeedsDisclaimer, selectSettings } from '../store'
import { useTheme } from '../styles'
import { TabNavigator } from './TabNavigator'

const Stack = createNativeStackNavigator()

const MAIN_ROUTES = [
  { name: 'Tabs', component: TabNavigator },
  { name: 'SpotDetail', component: SpotDetailScreen },
  { name: 'Visit', component: VisitScreen },
  { name: 'FindDetail', component: FindDetailScreen },
  { name: 'AttachFind', component: AttachFindScreen },
  { name: 'CheckPlant', component: CheckPlantScreen },
  ...GUIDE_ROUTES,
  ...SETTINGS_ROUTES
]
const NOTICE_ROUTES = [{ name: 'Notice', component: NoticeScreen }]
const PERMISSIONS_ROUTES = [{ name: 'OnboardingPermissions', component: PermissionsScreen }]

function selectRoutes(state) {
  if (selectNeedsDisclaimer(state)) return NOTICE_ROUTES
  if (!selectSettings(state).onboardingCompletedAt) return PERMISSIONS_ROUTES
  return MAIN_ROUTES
}

export function RootNavigator() {
  const { dark, colors, isMotionReduced } = useTheme()
  const routes = useSelector(selectRoutes)
  return (
    <NavigationContainer theme={dark ? DarkTheme : DefaultTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
          contentStyle: { backgroundColor: colors.surface }
        }}
      >
        {routes.map(route => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  )
}
