import fc from 'fast-check'

import { setUpFakeTimers } from '../../../test/support/fakeTimers'
import { getPositionAt, startTestStore } from '../../../test/support/startTestStore'
import { getDistanceM } from '../../geo'
import {
  changeGroupRadius,
  deleteSpot,
  previewRadiusChange,
  renameCluster,
  selectAllClusters,
  selectSettings,
  selectSpotById
} from '..'

const advanceTime = setUpFakeTimers()

let app

beforeEach(async () => {
  app = await startTestStore()
})

async function pinAll(...offsetsM) {
  const spots = []
  for (const northM of offsetsM) spots.push(await app.pinAt(northM))
  return spots
}

const nameClusterOf = (spot, name) => app.dispatch(renameCluster(spot.clusterId, name))

describe('a new spot', () => {
  test('joins a cluster within the radius, and otherwise starts one', async () => {
    await pinAll(0, 20, 300)
    expect(app.select(selectAllClusters)).toMatchObject([
      { number: 1, name: '', spotCount: 2, centroidLat: expect.closeTo(getPositionAt(10).lat, 9) },
      { number: 2, name: '', spotCount: 1 }
    ])
  })

  test('joins the same cluster as a comparison with every centroid', async () => {
    const offsets = fc.array(fc.integer({ min: 0, max: 60 }), { maxLength: 25, size: 'max' })
    await fc.assert(
      fc.asyncProperty(offsets, async steps => {
        app = await startTestStore()
        for (const northM of steps.map(step => step * 7.3)) {
          const measureDistanceM = ({ centroidLat, centroidLon }) =>
            getDistanceM(getPositionAt(northM), { lat: centroidLat, lon: centroidLon })
          const clusters = app.select(selectAllClusters)
          const shortestM = Math.min(...clusters.map(measureDistanceM))
          const { clusterId } = await app.pinAt(northM)
          const joinedCluster = clusters.find(cluster => cluster.id === clusterId)
          expect(joinedCluster && measureDistanceM(joinedCluster)).toBe(
            shortestM <= 50 ? shortestM : undefined
          )
          await advanceTime(1000)
        }
      }),
      { seed: 1, numRuns: 20 }
    )
  })

  test('takes numbers that no remaining spot or cluster has', async () => {
    const [firstSpot] = await pinAll(0, 300)
    await app.dispatch(deleteSpot(firstSpot.id))
    expect(await app.pinAt(600)).toMatchObject({ number: 3 })
    expect(app.select(selectAllClusters)).toMatchObject([{ number: 2 }, { number: 3 }])
  })
})

test('renaming a cluster to blank text restores the default', async () => {
  const [spot] = await pinAll(0)
  await nameClusterOf(spot, 'North hollow')
  expect(await nameClusterOf(spot, '  ')).toMatchObject({ number: 1, name: '' })
})

describe('changeGroupRadius', () => {
  test('a merged cluster takes the identity of its largest source', async () => {
    const [smallSource, largeSource] = await pinAll(0, 90, 100)
    await nameClusterOf(smallSource, 'Spring')
    await nameClusterOf(largeSource, 'Ridge')
    await app.dispatch(changeGroupRadius(100))
    expect(app.select(selectAllClusters)).toMatchObject([
      { id: largeSource.clusterId, name: 'Ridge', spotCount: 3 }
    ])
  })

  test('a merged cluster takes the identity of the older of two equal sources', async () => {
    const [olderSource] = await pinAll(0, 90)
    await app.dispatch(changeGroupRadius(100))
    expect(app.select(selectAllClusters)).toMatchObject([{ id: olderSource.clusterId }])
  })

  test('the largest part of a split keeps the name', async () => {
    const [loneSpot] = await pinAll(0, 40, 50)
    await nameClusterOf(loneSpot, 'Ridge')
    await app.dispatch(changeGroupRadius(25))
    const clusters = app.select(selectAllClusters)
    expect(clusters).toMatchObject([
      { number: 1, name: 'Ridge', spotCount: 2 },
      { number: 2, name: '', spotCount: 1 }
    ])
    expect(app.select(selectSpotById, loneSpot.id).clusterId).toBe(clusters[1].id)
  })

  test('rejects a radius that is not offered', async () => {
    await expect(app.dispatch(changeGroupRadius(75))).rejects.toMatchObject({
      code: 'invalid-input'
    })
  })

  test('keeps the old radius when the write fails', async () => {
    app.services.faults.failOperations('storage.setMany')
    await expect(app.dispatch(changeGroupRadius(100))).rejects.toMatchObject({
      code: 'write-failed'
    })
    expect(app.select(selectSettings).groupRadiusM).toBe(50)
  })
})

test('previewRadiusChange lists the typed names that would be lost, and changes nothing', async () => {
  const [olderSpot, newerSpot] = await pinAll(0, 90, 180)
  await nameClusterOf(olderSpot, 'Spring')
  await nameClusterOf(newerSpot, 'Ridge')
  const state = app.getState()
  expect(await app.dispatch(previewRadiusChange(100))).toEqual({ lostNames: ['Ridge'] })
  expect(app.getState()).toBe(state)
})
