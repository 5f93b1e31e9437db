import { i18n } from './i18n'

export function formatSpotName(spot) {
  return spot.label || i18n.t('common.spotName', { number: spot.number })
}

export function formatClusterName(cluster) {
  return cluster.name || i18n.t('common.areaName', { number: cluster.number })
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
