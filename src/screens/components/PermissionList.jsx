import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { usePermissionAction } from '../../hooks'
import { selectPermissions } from '../../store'
import { useStyles } from '../../styles'
import { Badge, Button, Callout, ListRow } from '../../ui'

const PERMISSION_ICONS = { camera: 'camera', location: 'map-marker', photoLibrary: 'image-plus' }

const STATUS_BADGES = {
  granted: { icon: 'check', tone: 'success' },
  denied: { icon: 'close', tone: 'error' },
  approximate: { icon: 'alert', tone: 'warning' }
}

/** Each permission with its reason, its status and the way to grant it. */
export function PermissionList() {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  return (
    <>
      {Object.keys(PERMISSION_ICONS).map(name => (
        <PermissionRow key={name} name={name} />
      ))}
      <Callout
        icon="shield-lock"
        title={t('onboarding.privacy.title')}
        message={t('onboarding.privacy.message')}
        style={styles.privacy}
      />
    </>
  )
}

function PermissionRow({ name }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const status = useSelector(state => selectPermissions(state)[name])
  const action = usePermissionAction(name)
  const reasonKey = status === 'approximate' ? 'approximateReason' : 'reason'
  return (
    <ListRow
      icon={PERMISSION_ICONS[name]}
      title={t(`onboarding.permissions.${name}.title`)}
      description={t(`onboarding.permissions.${name}.${reasonKey}`)}
      style={styles.row}
    >
      <View style={styles.status}>
        {status !== 'undetermined' && (
          <View>
            <Badge
              label={t(`onboarding.permissions.status.${status}`)}
              {...STATUS_BADGES[status]}
            />
          </View>
        )}
        {status !== 'granted' && (
          <Button mode={status === 'undetermined' ? 'tonal' : 'text'} {...action} />
        )}
      </View>
    </ListRow>
  )
}

const createStyles = ({ spacing, sizes }) => ({
  row: { alignItems: 'flex-start', paddingTop: spacing.two },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
    marginTop: spacing.half
  },
  privacy: { margin: spacing.two, marginBottom: 0 }
})
