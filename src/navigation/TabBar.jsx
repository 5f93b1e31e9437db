import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { DarkThemeProvider, useStyles } from '../styles'
import { Icon, Text, Touchable } from '../ui'

const TAB_ICONS = {
  Scan: 'line-scan',
  Spots: 'map-marker-multiple',
  FindLog: 'image-multiple',
  Guide: 'book-open-variant',
  Settings: 'cog'
}

/** The bottom tab bar. It is dark on Scan, like the camera above it. */
export function TabBar({ state, navigation }) {
  return (
    <DarkThemeProvider isEnabled={state.routes[state.index].name === 'Scan'}>
      <TabList state={state} navigation={navigation} />
    </DarkThemeProvider>
  )
}

function TabList({ state, navigation }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index
        const color = isSelected ? 'primary' : 'onSurfaceVariant'
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Icon name={TAB_ICONS[name]} color={color} />
            <Text variant="controlLabel" color={color} numberOfLines={1}>
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const createStyles = ({ colors, spacing, sizes }) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.surfaceContainer },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.half,
    minHeight: sizes.row,
    borderTopWidth: 3,
    borderTopColor: colors.transparent
  },
  selectedTab: { borderTopColor: colors.primary }
})
