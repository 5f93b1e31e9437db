import { FlashList } from '@shopify/flash-list'

const getRowKey = row => row.key
const getRowType = row => row.type

// By default FlashList scrolls to follow the top row, which hides the first rows after a re-sort.
const MAINTAIN_POSITION = { disabled: true }

/** A virtualized list of `rows`, each with a unique `key` and a `type`. */
export function RecordList({ rows, renderRow, ...props }) {
  return (
    <FlashList
      data={rows}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      renderItem={({ item }) => renderRow(item)}
      maintainVisibleContentPosition={MAINTAIN_POSITION}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...props}
    />
  )
}
