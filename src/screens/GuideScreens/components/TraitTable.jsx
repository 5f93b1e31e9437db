import { View } from 'react-native'

import { useStyles, useTheme } from '../../../styles'
import { Text } from '../../../ui'
import { LOOKALIKES } from '../content/lookalikes'
import { useGuideTranslation } from '../content/useGuideTranslation'

/** Ginseng's traits beside a look-alike's. At large font scales each value names its plant. */
export function TraitTable({ lookalikeId }) {
  const { t } = useGuideTranslation()
  const styles = useStyles(createStyles)
  const { isLargeText } = useTheme()
  const plantKeys = ['lookalikes.ginseng', `lookalikes.plants.${lookalikeId}`]
  const names = plantKeys.map(key => t(`${key}.name`))

  return (
    <View style={styles.table}>
      {!isLargeText && (
        <View style={[styles.row, styles.columns]} aria-hidden>
          {names.map(name => (
            <Text key={name} variant="labelSmall" color="primary" style={styles.cell}>
              {name}
            </Text>
          ))}
        </View>
      )}
      {LOOKALIKES[lookalikeId].traits.map(traitName => {
        const trait = t(`lookalikes.traits.${traitName}`)
        const values = plantKeys.map(key => t(`${key}.traits.${traitName}`))
        const [ginsengValue, lookalikeValue] = values
        const label = t('lookalikes.traitComparison', {
          trait,
          name: names[1],
          ginsengValue,
          lookalikeValue
        })
        return (
          <View key={traitName} accessible role="group" aria-label={label} style={styles.row}>
            <Text variant="labelSmall" color="onSurfaceVariant">
              {trait}
            </Text>
            <View style={styles.columns}>
              {values.map((value, index) => (
                <View key={names[index]} style={styles.cell}>
                  {isLargeText && (
                    <Text variant="badge" color="primary">
                      {names[index]}
                    </Text>
                  )}
                  <Text>{value}</Text>
                </View>
              ))}
            </View>
          </View>
        )
      })}
    </View>
  )
}

const createStyles = ({ colors, spacing, isLargeText }) => ({
  table: { marginTop: spacing.one },
  row: {
    paddingHorizontal: spacing.two,
    paddingVertical: spacing.one,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant
  },
  columns: {
    flexDirection: isLargeText ? 'column' : 'row',
    columnGap: spacing.two,
    rowGap: spacing.half
  },
  cell: isLargeText ? {} : { flex: 1 }
})
