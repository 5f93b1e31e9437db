import { groupBy } from '../tools/collections'
import { toRadians } from './angles'
import { EARTH_RADIUS_M } from './distance'
import { createNode } from './kdTree'

// Entries have Earth-centered Cartesian coordinates in meters, which have no discontinuity at the
// antimeridian or the poles. Chord length increases with haversine distance, so comparing chords is
// exact.

const HASH_MASK = 2 ** 30 - 1

// The hash is linear, so a neighbor's hash is the cell's hash plus a constant. A collision only
// puts distant entries in one tree, which separates them.
const hashCell = (x, y, z) => (x + y * 1021 + z * 1_048_573) & HASH_MASK

// One of each two opposite directions to the 26 neighbors, so that a pair is visited once.
const STEPS = [-1, 0, 1]
const NEIGHBOR_OFFSETS = STEPS.flatMap(z =>
  STEPS.flatMap(y => STEPS.map(x => hashCell(x, y, z)))
).slice(14)

/** Returns the chord that subtends a surface distance. */
export const getChordM = distanceM =>
  2 * EARTH_RADIUS_M * Math.sin(distanceM / (2 * EARTH_RADIUS_M))

function createEntry({ lat, lon }, index) {
  const latRadians = toRadians(lat)
  const lonRadians = toRadians(lon)
  const axisDistanceM = EARTH_RADIUS_M * Math.cos(latRadians)
  return {
    index,
    x: axisDistanceM * Math.cos(lonRadians),
    y: axisDistanceM * Math.sin(lonRadians),
    z: EARTH_RADIUS_M * Math.sin(latRadians)
  }
}

/**
 * Builds a hashed grid with a k-d tree in each occupied cell. Two points within `cellSizeM` of each
 * other are in the same cell or in adjacent ones. An entry's `index` refers to `points`.
 */
export function createSpatialIndex(points, cellSizeM) {
  const cells = groupBy(points.map(createEntry), ({ x, y, z }) =>
    hashCell(Math.floor(x / cellSizeM), Math.floor(y / cellSizeM), Math.floor(z / cellSizeM))
  )
  cells.forEach((entries, hash) => cells.set(hash, createNode(entries)))

  return {
    forEachCell: visitCell => cells.forEach(cell => visitCell(cell)),
    forEachAdjacentPair: visitPair =>
      cells.forEach((cell, hash) => {
        for (const offset of NEIGHBOR_OFFSETS) {
          const neighbor = cells.get((hash + offset) & HASH_MASK)
          if (neighbor) visitPair(cell, neighbor)
        }
      })
  }
}
