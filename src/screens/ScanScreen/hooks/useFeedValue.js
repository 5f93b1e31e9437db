import { useSyncExternalStore } from 'react'

/** Returns one `field` of the detection feed's snapshot, and re-renders when it changes. */
export function useFeedValue(feed, field) {
  return useSyncExternalStore(feed.subscribe, () => feed.getSnapshot()[field])
}
