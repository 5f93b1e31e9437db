import { startOfYear } from 'date-fns/startOfYear'

import { getDistanceM } from '../../geo'
import { formatClusterName, formatSpotName } from '../../i18n'
import { compareDescending } from '../../tools/collections'

export const NO_FILTERS = { query: '', status: null, isUnvisitedOnly: false }

const compareByRecency = compareDescending('lastActivityAt')
const searchTexts = new WeakMap()

/** Removes case and accents. */
function normalizeText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
}

/** Records are immutable, so the text of each is computed once. */
function getSearchText(record, createText) {
  if (!searchTexts.has(record)) searchTexts.set(record, normalizeText(createText(record)))
  return searchTexts.get(record)
}

const createSpotText = spot => `${formatSpotName(spot)}\n${spot.notes}`

function createFilter({ query, status, isUnvisitedOnly }) {
  const phrase = normalizeText(query.trim())
  const yearStart = startOfYear(new Date()).toISOString()
  return ({ spot, lastActivityAt }, cluster) =>
    (status === null || spot.status === status) &&
    (!isUnvisitedOnly || lastActivityAt < yearStart) &&
    (phrase === '' ||
      getSearchText(cluster, formatClusterName).includes(phrase) ||
      getSearchText(spot, createSpotText).includes(phrase))
}

function sortRows(rows, origin) {
  if (!origin) return [...rows].sort(compareByRecency)
  return rows
    .map(row => ({ row, distanceM: getDistanceM(origin, row.centroid ?? row.spot) }))
    .sort((a, b) => a.distanceM - b.distanceM)
    .map(({ row }) => row)
}

/** Returns `areas` and their spots ordered by distance from `origin`, or by recency if it is null. */
export function sortAreas(areas, origin) {
  return sortRows(areas, origin).map(area => ({ area, spotRows: sortRows(area.spotRows, origin) }))
}

/** Flattens the result of `sortAreas` to list rows: each area with a match, then its matches. */
export function listRows(sortedAreas, filters) {
  const isMatch = createFilter(filters)
  return sortedAreas.flatMap(({ area, spotRows }) => {
    const matches = spotRows.filter(row => isMatch(row, area.cluster))
    return matches.length > 0 ? [area, ...matches] : []
  })
}
