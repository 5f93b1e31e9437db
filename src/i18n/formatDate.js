import { format } from 'date-fns/format'
import { isThisYear } from 'date-fns/isThisYear'
import { isToday } from 'date-fns/isToday'
import { isYesterday } from 'date-fns/isYesterday'
import { parseISO } from 'date-fns/parseISO'

import { i18n } from './i18n'

// Each function takes an ISO 8601 timestamp or a local `yyyy-MM-dd` date.

/** Returns "Sep 14" in the current year, and "Oct 2, 2025" otherwise. */
export function formatDate(isoDate) {
  const date = parseISO(isoDate)
  return format(date, isThisYear(date) ? 'MMM d' : 'MMM d, yyyy')
}

/** Returns "Today", "Yesterday", or the weekday and date. */
export function formatDay(isoDate) {
  const date = parseISO(isoDate)
  if (isToday(date)) return i18n.t('common.today')
  if (isYesterday(date)) return i18n.t('common.yesterday')
  return format(date, isThisYear(date) ? 'EEEE, MMMM d' : 'EEEE, MMMM d, yyyy')
}

export function formatTime(isoDate) {
  return format(parseISO(isoDate), 'h:mm a')
}
