import { countMatches, countRecallAtTwoPercent, measureShare } from './statistics'

describe('countRecallAtTwoPercent', () => {
  it('counts the positives above the third highest of 100 negatives', () => {
    const negatives = Array.from({ length: 100 }, (_, score) => ({ isPositive: false, score }))
    const positives = [50, 97, 97.5, 200].map(score => ({ isPositive: true, score }))

    expect(countRecallAtTwoPercent([...negatives, ...positives])).toEqual({ count: 2, total: 4 })
  })
})

describe('measureShare', () => {
  function measureHalfFlagged(getGroup) {
    const results = Array.from({ length: 100 }, (_, index) => ({
      group: getGroup(index),
      isFlagged: index < 50
    }))
    return measureShare(results, sample => countMatches(sample, result => result.isFlagged))
  }

  it('gives the binomial interval when every photo is its own group', () => {
    expect(measureHalfFlagged(index => index)).toEqual({
      count: 50,
      total: 100,
      value: 0.5,
      interval: [expect.closeTo(0.4, 1), expect.closeTo(0.6, 1)]
    })
  })

  it('widens the interval when the photos form two groups', () => {
    expect(measureHalfFlagged(index => index < 50).interval).toEqual([0, 1])
  })
})
