import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import {
  useIsScreenActive,
  useKeepAwake,
  usePermissionAction,
  usePositionWatch
} from '../../../hooks'
import { selectFix, selectPermissions } from '../../../store'
import { useStyles } from '../../../styles'
import { Button, Icon, Text } from '../../../ui'
import { Guidance } from './Guidance'

/** Leads the user to `spot`, or says what it is waiting for. */
export function NavigationPanel({ spot }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const fix = useSelector(selectFix)
  const isPermitted = useSelector(state => selectPermissions(state).location === 'granted')
  const permissionAction = usePermissionAction('location')
  const reason = isPermitted ? 'noFix' : 'noPermission'
  usePositionWatch()
  useKeepAwake(useIsScreenActive() && fix !== null)

  return (
    <View style={styles.panel}>
      {fix ? (
        <Guidance fix={fix} spot={spot} />
      ) : (
        <>
          <Icon name="crosshairs-off" size={56} style={styles.icon} />
          <Text variant="title" style={styles.text}>
            {t(`spotDetail.navigation.${reason}Title`)}
          </Text>
          <Text variant="bodySmall" color="onSurfaceVariant" style={styles.text}>
            {t(`spotDetail.navigation.${reason}Message`)}
          </Text>
        </>
      )}
      {!isPermitted && <Button mode="text" {...permissionAction} />}
    </View>
  )
}

const createStyles = ({ colors, spacing }) => ({
  // The fixed minimum keeps the controls below from moving when the fix comes and goes.
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 304,
    padding: spacing.two,
    backgroundColor: colors.surfaceContainer
  },
  icon: { marginBottom: spacing.oneAndHalf },
  text: { textAlign: 'center' }
})
