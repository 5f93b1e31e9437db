import { getTrend, listChartColumns, summarizeSeasons } from './summarizeSeasons'

function createVisit(date, oneProng, threeProng = 0) {
  return { date, plantCounts: { oneProng, twoProng: 0, threeProng, fourProng: 0 } }
}

const summarizeVisits = (...visits) => summarizeSeasons(visits, [])

test("a year's census is its highest count, not the sum of its visits", () => {
  const [season] = summarizeVisits(createVisit('2025-09-01', 2, 1), createVisit('2025-06-01', 4, 3))

  expect(season.census).toEqual({ young: 4, mature: 3, total: 7 })
})

test('a year with finds and no visit has no census', () => {
  const seasons = summarizeSeasons([], [{ capturedAt: '2024-08-30T15:00:00.000Z' }])

  expect(seasons).toEqual([{ year: 2024, visits: [], findCount: 1, census: null }])
})

test.each([
  [9, { direction: 'up', change: 4 }],
  [5, { direction: 'same', change: 0 }],
  [0, { direction: 'down', change: 5 }]
])('a count of %d after 5 is the trend %j', (total, expected) => {
  const seasons = summarizeVisits(createVisit('2026-09-01', total), createVisit('2023-09-01', 5))

  expect(getTrend(seasons)).toMatchObject({ ...expected, previousYear: 2023 })
})

test('the chart shows a run of years with no visit as one empty column', () => {
  const seasons = summarizeVisits(createVisit('2026-09-01', 9), createVisit('2016-09-01', 5))

  expect(listChartColumns(seasons)).toMatchObject([
    { year: 2016 },
    { census: null, isRange: true },
    { year: 2026 }
  ])
})

test('the chart keeps the latest six years', () => {
  const visits = Array.from({ length: 8 }, (_, index) => createVisit(`${2019 + index}-09-01`, 1))

  const years = listChartColumns(summarizeVisits(...visits)).map(column => column.year)

  expect(years).toEqual([2021, 2022, 2023, 2024, 2025, 2026])
})
