import { createAsyncStorage } from '@react-native-async-storage/async-storage'

import { createStorage } from './storage'

jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }))

const KEYS = Array.from({ length: 2000 }, (_, index) => `spot/${index}`)
const createEntries = keys => Object.fromEntries(keys.map(key => [key, `value of ${key}`]))
const getBatchSizes = mockFunction => mockFunction.mock.calls.map(([keys]) => keys.length)

describe('storage', () => {
  let database
  let storage

  beforeEach(() => {
    database = {
      getAllKeys: async () => KEYS,
      getMany: jest.fn(async keys => createEntries(keys)),
      setMany: jest.fn(),
      removeMany: jest.fn()
    }
    createAsyncStorage.mockReturnValue(database)
    storage = createStorage()
  })

  it('opens the database named threeprong', () => {
    expect(createAsyncStorage).toHaveBeenCalledWith('threeprong')
  })

  it('lists every key', async () => {
    expect(await storage.getAllKeys()).toEqual(KEYS)
  })

  it("reads in batches below SQLite's parameter limit", async () => {
    expect(await storage.getMany(KEYS)).toEqual(createEntries(KEYS))
    expect(getBatchSizes(database.getMany)).toEqual([800, 800, 400])
  })

  it('reads no keys as an empty object', async () => {
    expect(await storage.getMany([])).toEqual({})
  })

  it('writes all entries in one transaction', async () => {
    await storage.setMany(createEntries(KEYS))

    expect(database.setMany.mock.calls).toEqual([[createEntries(KEYS)]])
  })

  it("removes in batches below SQLite's parameter limit", async () => {
    await storage.removeMany(KEYS)

    expect(database.removeMany.mock.calls.flat(2)).toEqual(KEYS)
    expect(getBatchSizes(database.removeMany)).toEqual([800, 800, 400])
  })
})
