import { createFakeServices } from '../../test/support/createFakeServices'
import { createRepository } from './repository'

const createCluster = (id, fields) => ({
  id,
  number: 1,
  name: '',
  centroidLat: 37,
  centroidLon: -81,
  spotCount: 1,
  ...fields
})

let services

beforeEach(() => {
  services = createFakeServices()
})

const setEntries = entries => services.storage.setMany(entries)
const getEntry = key => services.disk.entries.get(key)

async function openRepository(migrations) {
  const repository = createRepository(services.storage, migrations)
  return { ...repository, ...(await repository.openDatabase()) }
}

async function readLog(repository) {
  let result
  await repository.loadLog(loadedLog => (result = loadedLog))
  return result
}

describe('writing', () => {
  test('stores one record per key, with the schema version', async () => {
    const repository = await openRepository()
    await repository.writeChanges({ clusters: { a: createCluster('a') } })
    expect(Object.fromEntries(services.disk.entries)).toEqual({
      schemaVersion: '1',
      'clusters/a': JSON.stringify(createCluster('a'))
    })
  })

  test('rejects a change set with an invalid record, and writes none of it', async () => {
    const repository = await openRepository()
    const clusters = { a: createCluster('a'), b: createCluster('b', { centroidLat: 91.5 }) }
    await expect(repository.writeChanges({ clusters })).rejects.toThrow(
      /^Invalid value for clusters.centroidLat$/
    )
    expect(services.disk.entries.size).toBe(0)
  })

  test('a record stays removed when its key could not be removed', async () => {
    const repository = await openRepository()
    await repository.writeChanges({ clusters: { a: createCluster('a') } })
    services.faults.failOperations('storage.removeMany')
    await repository.writeChanges({ clusters: { a: null } })
    expect(await readLog(repository)).toMatchObject({ unreadableCount: 0 })
    expect((await readLog(repository)).tables.clusters).toEqual({})
  })
})

describe('loading', () => {
  test('removes the keys of tombstones', async () => {
    await setEntries({ 'clusters/a': 'null' })
    await readLog(await openRepository())
    expect(services.disk.entries.has('clusters/a')).toBe(false)
  })

  test.each([
    ['truncated JSON', '{"id":"a","num'],
    ['an empty value', ''],
    ['a value that is not an object', '7'],
    ['a missing field', '{"id":"a"}'],
    ['an id that differs from its key', JSON.stringify(createCluster('b'))]
  ])('counts %s as unreadable and keeps its bytes', async (_, value) => {
    await setEntries({ 'clusters/a': value })
    const { tables, unreadableCount } = await readLog(await openRepository())
    expect([tables.clusters, unreadableCount, getEntry('clusters/a')]).toEqual([{}, 1, value])
  })

  test('reads a large log in batches', async () => {
    const ids = Array.from({ length: 2500 }, (_, index) => `id${index}`)
    await setEntries(
      Object.fromEntries(ids.map(id => [`clusters/${id}`, JSON.stringify(createCluster(id))]))
    )
    const repository = await openRepository()
    const getMany = jest.spyOn(services.storage, 'getMany')
    const { tables } = await readLog(repository)
    expect(Object.keys(tables.clusters)).toEqual(ids)
    expect(getMany.mock.calls.map(([keys]) => keys.length)).toEqual([1000, 1000, 500])
  })

  test('reflects a write that follows the read of its key', async () => {
    const repository = await openRepository()
    await repository.writeChanges({ clusters: { a: createCluster('a') } })
    const { getMany } = services.storage
    jest.spyOn(services.storage, 'getMany').mockImplementationOnce(async keys => {
      const staleEntries = await getMany(keys)
      await repository.writeChanges({ clusters: { a: null, b: createCluster('b') } })
      return staleEntries
    })
    expect((await readLog(repository)).tables.clusters).toEqual({ b: createCluster('b') })
  })
})

describe('migrations', () => {
  const appendToName = suffix => ({ clusters: old => ({ ...old, name: old.name + suffix }) })
  const MIGRATIONS = [appendToName('2'), appendToName('3')]
  const STORED_CLUSTER = JSON.stringify(createCluster('a'))

  test.each([
    ['1', '23'],
    ['2', '3'],
    ['3', '']
  ])('run in order from stored version %s', async (schemaVersion, expectedName) => {
    await setEntries({ schemaVersion, 'clusters/a': STORED_CLUSTER })
    const { tables } = await readLog(await openRepository(MIGRATIONS))
    expect([tables.clusters.a.name, getEntry('schemaVersion')]).toEqual([expectedName, '3'])
  })

  test('convert the settings', async () => {
    await setEntries({ schemaVersion: '1', settings: '{"volume":1}' })
    await openRepository([{ settings: ({ volume }) => ({ chimeVolume: volume }) }])
    expect(getEntry('settings')).toBe('{"chimeVolume":1}')
  })

  test('apply once after an interrupted run', async () => {
    await setEntries({ schemaVersion: '1', 'clusters/a': STORED_CLUSTER })
    services.faults.failOperations('storage.setMany')
    await expect(openRepository(MIGRATIONS)).rejects.toThrow('storage.setMany')
    services.faults.clear()
    const { tables } = await readLog(await openRepository(MIGRATIONS))
    expect(tables.clusters.a.name).toBe('23')
  })

  test('keep the bytes of an unreadable record', async () => {
    await setEntries({ schemaVersion: '1', 'clusters/a': '{"id' })
    await openRepository(MIGRATIONS)
    expect(getEntry('clusters/a')).toBe('{"id')
  })

  test.each(['4', '0', 'x'])('stored version "%s" opens read-only', async schemaVersion => {
    await setEntries({ schemaVersion })
    expect((await openRepository(MIGRATIONS)).isReadOnly).toBe(true)
    expect(getEntry('schemaVersion')).toBe(schemaVersion)
  })
})
