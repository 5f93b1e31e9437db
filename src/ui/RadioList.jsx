import { View } from 'react-native'

import { Icon } from './Icon'
import { ListRow } from './ListRow'

/** One choice among `options`, a list of `{ value, label, description }`, as rows. */
export function RadioList({ label, options, value, onChange, rowStyle }) {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map(option => (
        <ListRow
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          title={option.label}
          description={option.description}
          left={
            option.value === value ? (
              <Icon name="radiobox-marked" color="primary" />
            ) : (
              <Icon name="radiobox-blank" />
            )
          }
          onPress={() => onChange(option.value)}
          style={rowStyle}
        />
      ))}
    </View>
  )
}
