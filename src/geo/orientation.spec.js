import { getDeclinationDegrees, getHeadingDegrees, getSlope } from './orientation'

function multiplyQuaternions(a, b) {
  return {
    x: a.w * b.x + a.x * b.w + a.y * b.z - a.z * b.y,
    y: a.w * b.y - a.x * b.z + a.y * b.w + a.z * b.x,
    z: a.w * b.z + a.x * b.y - a.y * b.x + a.z * b.w,
    w: a.w * b.w - a.x * b.x - a.y * b.y - a.z * b.z
  }
}

/** Composes `[axis, degrees]` rotations, each counterclockwise about the device's current axis. */
function composeRotations(...rotations) {
  return rotations
    .map(([axis, degrees]) => {
      const halfAngle = (degrees * Math.PI) / 360
      return { x: 0, y: 0, z: 0, [axis]: Math.sin(halfAngle), w: Math.cos(halfAngle) }
    })
    .reduce(multiplyQuaternions)
}

describe('getHeadingDegrees', () => {
  describe.each([10, 100, 250])('facing %i degrees', headingDegrees => {
    test.each([
      ['flat', ['x', 0]],
      ['flat and rolled', ['y', 25]],
      ['tilted down', ['x', -30]],
      ['tilted up', ['x', 45]],
      ['upright', ['x', 90]],
      ['upright and leaning sideways', ['x', 90], ['z', 25]],
      ['past upright', ['x', 120]]
    ])('is unchanged with the phone %s', (_, ...rotations) => {
      const quaternion = composeRotations(['z', -headingDegrees], ...rotations)
      expect(getHeadingDegrees(quaternion, 0)).toBeCloseTo(headingDegrees)
    })
  })

  test('magnetic north is west of true north under a negative declination', () => {
    expect(getHeadingDegrees(composeRotations(['z', 0]), -9)).toBeCloseTo(351)
  })
})

describe('getSlope', () => {
  // The top edge points to 45 degrees and is lowered by 20 degrees.
  const NORTHEAST_SLOPE = [
    ['z', -45],
    ['x', -20]
  ]

  test.each([
    ['pointing downhill', ['z', 0]],
    ['lying across the slope', ['z', 70]],
    ['face down', ['y', 180]]
  ])('reads aspect and grade with the phone %s', (_, rotation) => {
    expect(getSlope(composeRotations(...NORTHEAST_SLOPE, rotation), 0)).toEqual({
      aspectDegrees: expect.closeTo(45),
      gradePercent: expect.closeTo(36.4)
    })
  })

  test('corrects the aspect to true north', () => {
    expect(getSlope(composeRotations(...NORTHEAST_SLOPE), -9).aspectDegrees).toBeCloseTo(36)
  })

  test('level ground has no grade', () => {
    expect(getSlope(composeRotations(['z', 30]), 0).gradePercent).toBe(0)
  })
})

describe('getDeclinationDegrees', () => {
  const DATE = '2027-09-01T12:00:00.000Z'

  test('is west, and so negative, in Maine', () => {
    expect(getDeclinationDegrees({ lat: 44.3, lon: -69.8 }, DATE)).toBeLessThan(-10)
  })

  test('is east, and so positive, in Oregon', () => {
    expect(getDeclinationDegrees({ lat: 45.5, lon: -122.7 }, new Date(DATE))).toBeGreaterThan(10)
  })
})
