import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval'

import { device } from '../device'

export const recordStore = createStore('threeprong-records', 'records')

export function assertWritable() {
  if (device.getState().storageMode === 'failing writes') {
    throw new Error('Simulated write failure: no space left on device')
  }
}

async function waitUntilReadable(keyCount) {
  const { storageMode } = device.getState()
  if (storageMode === 'failing reads') throw new Error('Simulated read failure')
  // The settings take a few keys and the log takes many, so only the log is delayed.
  if (storageMode === 'slow reads' && keyCount > 5) {
    await new Promise(resolve => setTimeout(resolve, 20_000))
  }
}

export const storage = {
  getAllKeys: () => keys(recordStore),

  async getMany(recordKeys) {
    await waitUntilReadable(recordKeys.length)
    const values = await getMany(recordKeys, recordStore)
    return Object.fromEntries(recordKeys.map((key, index) => [key, values[index] ?? null]))
  },

  async setMany(entries) {
    assertWritable()
    await setMany(Object.entries(entries), recordStore)
  },

  async removeMany(recordKeys) {
    assertWritable()
    await delMany(recordKeys, recordStore)
  }
}
