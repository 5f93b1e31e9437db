import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs'

import { FindLogScreen } from '../screens/FindLogScreen'
import { GuideScreen } from '../screens/GuideScreens'
import { ScanScreen } from '../screens/ScanScreen'
import { SettingsScreen } from '../screens/SettingsScreens'
import { SpotsScreen } from '../screens/SpotsScreen'
import { TabBar } from './TabBar'

const Tabs = createMaterialTopTabNavigator()

// Swiping is off so that brushing the screen in the undergrowth does not stop a scan.
const SCREEN_OPTIONS = { lazy: true, swipeEnabled: false, animationEnabled: false }

export function TabNavigator() {
  return (
    <Tabs.Navigator
      tabBarPosition="bottom"
      tabBar={props => <TabBar {...props} />}
      screenOptions={SCREEN_OPTIONS}
    >
      <Tabs.Screen name="Scan" component={ScanScreen} />
      <Tabs.Screen name="Spots" component={SpotsScreen} />
      <Tabs.Screen name="FindLog" component={FindLogScreen} />
      <Tabs.Screen name="Guide" component={GuideScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  )
}
