import { setUpFakeTimers } from '../../../test/support/fakeTimers'
import { startTestStore } from '../../../test/support/startTestStore'
import { deleteVisit, MAX_VISIT_COUNT, saveVisit, selectVisitById, selectVisitsBySpotId } from '..'

const advanceTime = setUpFakeTimers()

let app
let spotId

beforeEach(async () => {
  app = await startTestStore()
  spotId = (await app.pinAt(0)).id
})

test('a new visit defaults to the local date and zero counts', async () => {
  jest.setSystemTime(new Date(2027, 8, 30, 23, 59))
  expect(await app.dispatch(saveVisit({ spotId }))).toMatchObject({
    date: '2027-09-30',
    plantCounts: { oneProng: 0, twoProng: 0, threeProng: 0, fourProng: 0 },
    rootsDug: 0
  })
})

test('saving with an id updates that visit', async () => {
  const visit = await app.dispatch(saveVisit({ spotId, plantCounts: { threeProng: 4 } }))
  await advanceTime(1000)
  await app.dispatch(saveVisit({ ...visit, rootsDug: 2 }))
  expect(app.select(selectVisitsBySpotId, spotId)).toEqual([
    { ...visit, rootsDug: 2, updatedAt: '2027-09-01T12:00:01.000Z' }
  ])
})

test('visits are listed by date, newest first', async () => {
  for (const date of ['2026-09-05', '2027-08-20', '2025-10-01']) {
    await app.dispatch(saveVisit({ spotId, date }))
  }
  const dates = app.select(selectVisitsBySpotId, spotId).map(visit => visit.date)
  expect(dates).toEqual(['2027-08-20', '2026-09-05', '2025-10-01'])
})

test.each([
  [{ date: '2027-02-30' }, 'invalid-input'],
  [{ date: '9/1/2027' }, 'invalid-input'],
  [{ rootsDug: -1 }, 'invalid-input'],
  [{ seedsPlanted: 1.5 }, 'invalid-input'],
  [{ plantCounts: { oneProng: MAX_VISIT_COUNT + 1 } }, 'invalid-input'],
  [{ spotId: 'unknown' }, 'not-found'],
  [{ id: 'unknown' }, 'not-found']
])('saving %j rejects with %s', async (fields, code) => {
  await expect(app.dispatch(saveVisit({ spotId, ...fields }))).rejects.toMatchObject({ code })
})

test('a deleted visit stays deleted after a restart', async () => {
  const { id } = await app.dispatch(saveVisit({ spotId }))
  await app.dispatch(deleteVisit(id))
  app = await app.restart()
  expect(app.select(selectVisitById, id)).toBeUndefined()
})
