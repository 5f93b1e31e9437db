import { i18n } from './i18n'

// A search formats every record's name, so each template is translated once instead of each time.
const SPOT_NAME_TEMPLATE = i18n.t('common.spotName', { number: '#' })
const AREA_NAME_TEMPLATE = i18n.t('common.areaName', { number: '#' })

/** A spot has no number until the log has loaded. */
export function formatSpotName({ label, number }) {
  return label || SPOT_NAME_TEMPLATE.replace('#', number ?? '')
}

export function formatClusterName({ name, number }) {
  return name || AREA_NAME_TEMPLATE.replace('#', number)
}

/** Formats a 0–1 `fraction`; null is shown as a dash. */
export function formatPercent(fraction) {
  return fraction === null ? '—' : `${Math.round(fraction * 100)}%`
}

/** Returns the user's text for `error.code`. */
export function getErrorMessage(error) {
  return i18n.t([`common.errors.${error.code}`, 'common.errors.unknown'])
}

/** Formats each non-zero count of `counts`, such as `{ finds: 2, visits: 0 }`, with its noun. */
export function formatCounts(counts) {
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => i18n.t(`common.counts.${noun}`, { count }))
}
