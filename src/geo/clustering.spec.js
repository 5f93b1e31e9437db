import fc from 'fast-check'

import { DEFAULT_POSITION } from '../../test/support/createFakeServices'
import { createRandom, createRandomPositions, offsetPosition } from '../../test/support/positions'
import { clusterPoints } from './clustering'
import { getDistanceM } from './distance'
import * as kdTree from './kdTree'

/** Breadth-first search over every pair. */
function clusterByBruteForce(points, radiusM) {
  const remainingPoints = new Set(points)
  const groups = []
  for (const seed of points) {
    if (!remainingPoints.delete(seed)) continue
    const group = [seed]
    for (let index = 0; index < group.length; index++) {
      for (const point of remainingPoints) {
        if (getDistanceM(group[index], point) > radiusM) continue
        remainingPoints.delete(point)
        group.push(point)
      }
    }
    groups.push(points.filter(point => group.includes(point)))
  }
  return groups
}

afterEach(() => jest.restoreAllMocks())

test.each([
  ['Appalachia', DEFAULT_POSITION],
  ['the antimeridian', { lat: 52, lon: 180 }],
  ['0, 0', { lat: 0, lon: 0 }],
  ['the north pole', { lat: 89.98, lon: 0 }]
])('matches brute force near %s', (_, origin) => {
  const offsets = fc.array(
    fc.tuple(fc.integer({ min: -99, max: 99 }), fc.integer({ min: -99, max: 99 })),
    {
      maxLength: 120,
      size: 'max'
    }
  )
  // No multiple of these steps is exactly a radius, where rounding would decide the link.
  const stepsM = fc.constantFrom(0.31, 1.37, 3.73, 13.7)
  const radiiM = fc.constantFrom(25, 50, 100, 200)
  fc.assert(
    fc.property(offsets, stepsM, radiiM, (pairs, stepM, radiusM) => {
      const points = pairs.map(([north, east]) =>
        offsetPosition(origin, north * stepM, east * stepM)
      )
      expect(clusterPoints(points, radiusM)).toEqual(clusterByBruteForce(points, radiusM))
    }),
    { seed: 1, numRuns: 100 }
  )
})

test('matches brute force over an area wide enough for cell hashes to collide', () => {
  const random = createRandom(2)
  const points = createRandomPositions(500, 60_000, random).flatMap(point => [
    point,
    offsetPosition(point, random() * 30, random() * 30)
  ])
  expect(clusterPoints(points, 25)).toEqual(clusterByBruteForce(points, 25))
})

test('links a chain whose ends are farther apart than the radius', () => {
  const points = [0, 40, 80, 120].map(northM => offsetPosition(DEFAULT_POSITION, northM))
  expect(clusterPoints(points, 50)).toEqual([points])
})

test('groups identical points', () => {
  const points = Array.from({ length: 5 }, () => ({ ...DEFAULT_POSITION }))
  expect(clusterPoints(points, 25)).toEqual([points])
})

test.each([
  ['one dense patch', 300, 0, 1],
  ['two dense patches just beyond the radius', 4, 54.1, 2]
])('compares fewer node pairs than there are points for %s', (_, sideM, gapM, groupCount) => {
  const compareNodes = jest.spyOn(kdTree, 'getMinSquaredChord')
  const points = createRandomPositions(10_000, sideM, createRandom(3)).map((point, index) =>
    offsetPosition(point, (index % 2) * gapM)
  )
  expect(clusterPoints(points, 50)).toHaveLength(groupCount)
  expect(compareNodes.mock.calls.length).toBeGreaterThan(0)
  expect(compareNodes.mock.calls.length).toBeLessThan(points.length)
})
