import { groupBy } from '../../tools/collections'

const CHART_YEAR_COUNT = 6

const getVisitYear = visit => Number(visit.date.slice(0, 4))
const getFindYear = find => new Date(find.capturedAt).getFullYear()

export function countPlants({ plantCounts: { oneProng, twoProng, threeProng, fourProng } }) {
  const young = oneProng + twoProng
  const mature = threeProng + fourProng
  return { young, mature, total: young + mature }
}

/**
 * Returns `{ year, visits, findCount, census }` for each year with a visit or a find, newest first.
 * `census` is that year's highest plant count, because a sum would count plants twice; it is null
 * in a year with no visit.
 */
export function summarizeSeasons(visits, finds) {
  const visitsByYear = groupBy(visits, getVisitYear)
  const findsByYear = groupBy(finds, getFindYear)
  const years = [...new Set([...visitsByYear.keys(), ...findsByYear.keys()])].sort((a, b) => b - a)
  return years.map(year => {
    const yearVisits = visitsByYear.get(year) ?? []
    const [census = null] = yearVisits.map(countPlants).sort((a, b) => b.total - a.total)
    return { year, visits: yearVisits, findCount: findsByYear.get(year)?.length ?? 0, census }
  })
}

/** Compares the latest two of `countedSeasons`: the seasons that have a census, newest first. */
export function getTrend([latest, previous]) {
  const current = { year: latest.year, total: latest.census.total }
  if (!previous) return { ...current, direction: 'first' }
  const change = latest.census.total - previous.census.total
  const direction = ['down', 'same', 'up'][Math.sign(change) + 1]
  return { ...current, direction, change: Math.abs(change), previousYear: previous.year }
}

/**
 * Returns `{ year, census }` for the chart's latest columns, oldest first. Each run of years with
 * no visit becomes one column whose `census` is null.
 */
export function listChartColumns(countedSeasons) {
  const columns = countedSeasons.flatMap(({ year, census }, index) => {
    const gapYearCount = year - (countedSeasons[index + 1]?.year ?? year - 1) - 1
    const gap = { year: year - 1, census: null, isRange: gapYearCount > 1 }
    return gapYearCount > 0 ? [{ year, census }, gap] : [{ year, census }]
  })
  return columns.slice(0, CHART_YEAR_COUNT).reverse()
}
