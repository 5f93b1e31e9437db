import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { TextInput, View } from 'react-native'

import { useStyles, useTheme } from '../styles'
import { countCharacters } from '../tools/text'
import { Text } from './Text'

export function exceedsLimit(text, limit) {
  return countCharacters(text) > limit
}

/**
 * A labelled input that counts user-perceived characters. It never truncates: text past `limit`
 * stays in the field with an error, and the form must refuse to save while `exceedsLimit`.
 */
export function TextField({ label, value, limit, errorMessage, multiline = false, ...props }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { colors, dark } = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  const count = countCharacters(value)
  const error = count > limit ? t('common.tooLong', { count: count - limit, limit }) : errorMessage
  return (
    <View style={styles.field}>
      <Text variant="labelSmall" color="onSurfaceVariant" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        value={value}
        multiline={multiline}
        allowFontScaling={false}
        keyboardAppearance={dark ? 'dark' : 'light'}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid
        ]}
        {...props}
      />
      <Text variant="caption" color={error ? 'error' : 'onSurfaceVariant'} style={styles.count}>
        {error ?? t('common.characterCount', { length: count, limit })}
      </Text>
    </View>
  )
}

const createStyles = ({ colors, spacing, sizes, radii, typography }) => ({
  field: { gap: spacing.half },
  input: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    minHeight: sizes.touchTarget,
    padding: spacing.oneAndHalf,
    borderWidth: 1,
    borderRadius: radii.small,
    borderColor: colors.outline,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.onSurface
  },
  multiline: { minHeight: 112, maxHeight: 176, textAlignVertical: 'top' },
  focused: { borderWidth: 2, padding: spacing.oneAndHalf - 1, borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  count: { textAlign: 'right' }
})
