import { createAsyncStorage } from '@react-native-async-storage/async-storage'

// Before Android 12, SQLite accepts at most 999 parameters in one statement.
const MAX_BATCH_SIZE = 800

function splitIntoBatches(keys) {
  return Array.from({ length: Math.ceil(keys.length / MAX_BATCH_SIZE) }, (_, index) =>
    keys.slice(index * MAX_BATCH_SIZE, (index + 1) * MAX_BATCH_SIZE)
  )
}

export function createStorage() {
  // Unlike the package's default export, a named database is transactional on both platforms.
  const database = createAsyncStorage('threeprong')

  return {
    getAllKeys: () => database.getAllKeys(),

    async getMany(keys) {
      const results = await Promise.all(
        splitIntoBatches(keys).map(batch => database.getMany(batch))
      )
      return Object.assign({}, ...results)
    },

    setMany: entries => database.setMany(entries),

    async removeMany(keys) {
      for (const batch of splitIntoBatches(keys)) await database.removeMany(batch)
    }
  }
}
