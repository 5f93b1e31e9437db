import { useTranslation } from 'react-i18next'
import { TextInput, View } from 'react-native'

import { useStyles, useTheme } from '../../../styles'
import { Icon } from '../../../ui'

export function SearchField({ value, onChange }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  return (
    <View style={styles.field}>
      <Icon name="magnify" />
      <TextInput
        autoFocus
        autoCorrect={false}
        allowFontScaling={false}
        returnKeyType="search"
        aria-label={t('spots.searchPlaceholder')}
        placeholder={t('spots.searchPlaceholder')}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
    </View>
  )
}

const createStyles = ({ colors, spacing, sizes, typography }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.oneAndHalf,
    paddingHorizontal: spacing.two,
    borderBottomWidth: 2,
    borderBottomColor: colors.primary,
    backgroundColor: colors.surfaceContainer
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget + spacing.one,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.onSurface
  }
})
