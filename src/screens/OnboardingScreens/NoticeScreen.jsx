import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'

import { useReportingDispatch } from '../../hooks'
import { acceptDisclaimer, selectSettings } from '../../store'
import { useStyles } from '../../styles'
import { Button, Callout, Screen, Text } from '../../ui'
import { BrandBanner } from '../components/BrandBanner'
import { HarvestChecklist } from './components/HarvestChecklist'

export function NoticeScreen() {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const dispatchReporting = useReportingDispatch()
  const isRevision = useSelector(state => Boolean(selectSettings(state).disclaimerAcceptedAt))

  return (
    <Screen
      header={<View style={[styles.statusBar, { height: insets.top }]} />}
      footer={
        <Button
          label={t('onboarding.notice.accept')}
          onPress={() => dispatchReporting(acceptDisclaimer())}
        />
      }
    >
      <BrandBanner />
      <View style={styles.body}>
        {isRevision && (
          <Callout tone="info" icon="information" message={t('onboarding.notice.revised')} />
        )}
        <Text variant="headline" role="heading">
          {t('onboarding.notice.title')}
        </Text>
        <Text color="onSurfaceVariant">{t('onboarding.notice.message')}</Text>
        <HarvestChecklist />
      </View>
    </Screen>
  )
}

const createStyles = ({ colors, spacing }) => ({
  statusBar: { backgroundColor: colors.header },
  body: { gap: spacing.one, padding: spacing.three, paddingBottom: 0 }
})
