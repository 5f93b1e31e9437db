/**
 * Runs every test of the file under fake timers, so that no store's timer outlives its test.
 * Returns a function that advances them and settles pending promises.
 */
export function setUpFakeTimers() {
  beforeEach(() => {
    jest.useFakeTimers({ now: new Date('2027-09-01T12:00:00.000Z') })
  })
  afterEach(() => {
    jest.clearAllTimers()
    jest.useRealTimers()
  })
  return (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs)
}
