import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectSettingsStatus, startApp } from '../../store'
import { useStyles } from '../../styles'
import { Header } from '../../ui'
import { Logo } from '../../ui/plants'
import { LogFailure } from '../components/LogFailure'

/** Continues the launch screen until the settings have loaded, then renders `children`. */
export function StartupGate({ children }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const dispatch = useDispatch()
  const status = useSelector(selectSettingsStatus)

  if (status === 'ready') return children
  if (status === 'failed') {
    return (
      <>
        <Header title={t('common.appName')} />
        <LogFailure onRetry={() => dispatch(startApp())} />
      </>
    )
  }
  return (
    <View role="progressbar" aria-label={t('common.log.loading')} style={styles.launch}>
      <Logo size={160} />
    </View>
  )
}

const createStyles = ({ colors }) => ({
  launch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.header
  }
})
