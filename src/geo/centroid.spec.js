import { getCentroid } from './centroid'

test('is the mean of the points', () => {
  const points = [
    { lat: 37, lon: -81 },
    { lat: 38, lon: -82 },
    { lat: 42, lon: -86 }
  ]
  expect(getCentroid(points)).toEqual({ lat: 39, lon: -83 })
})

test('lies between points on both sides of the antimeridian', () => {
  const points = [
    { lat: 52, lon: 179.999 },
    { lat: 52, lon: -179.997 }
  ]
  expect(getCentroid(points).lon).toBeCloseTo(-179.999, 6)
})
