import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { Button, IconButton } from '../../../ui'

/** The main action, with `props` as its Button's, after a Previous button if `onPrevious` is set. */
export function StepButtons({ onPrevious, ...props }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  return (
    <View style={styles.buttons}>
      {onPrevious && (
        <IconButton
          icon="chevron-left"
          color="onPrimaryContainer"
          label={t('checkPlant.previous')}
          onPress={onPrevious}
          style={styles.previous}
        />
      )}
      <Button style={styles.main} {...props} />
    </View>
  )
}

const createStyles = ({ colors, spacing }) => ({
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.one },
  previous: { backgroundColor: colors.primaryContainer },
  main: { flex: 1 }
})
