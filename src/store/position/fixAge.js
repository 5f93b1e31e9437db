import { isValidPosition } from '../../storage'

export const MAX_FIX_AGE_MS = 10_000
const MIN_LIVE_INTERVAL_MS = 500
const MAX_LIVE_JITTER_MS = 1000

/** Some providers report 0, 0 when they have no position. */
export const isUsableFix = fix => isValidPosition(fix) && !(fix.lat === 0 && fix.lon === 0)

/** True when the fix's timestamp advanced by about the time between the two reports. */
function isLiveSequence(previousReport, report) {
  const receiptIntervalMs = report.receivedAtMs - previousReport.receivedAtMs
  const fixIntervalMs = report.timestampMs - previousReport.timestampMs
  return (
    fixIntervalMs > 0 &&
    receiptIntervalMs >= MIN_LIVE_INTERVAL_MS &&
    Math.abs(fixIntervalMs - receiptIntervalMs) <= MAX_LIVE_JITTER_MS
  )
}

/**
 * Returns the age on arrival of a `{ timestampMs, receivedAtMs }` report; Infinity if it is stale.
 *
 * A timestamp far from the phone's clock means either a cached fix or a wrong clock, since
 * satellite time does not follow the phone's. Only the second case yields a live sequence.
 */
export function getFixAgeMs(report, previousReport) {
  const offsetMs = report.receivedAtMs - report.timestampMs
  if (Math.abs(offsetMs) <= MAX_FIX_AGE_MS) return Math.max(0, offsetMs)
  return previousReport && isLiveSequence(previousReport, report) ? 0 : Infinity
}
