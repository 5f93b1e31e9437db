import { fromByteArray, toByteArray } from 'base64-js'
import pLimit from 'p-limit'
import { Platform } from 'react-native'
import ReactNativeBlobUtil from 'react-native-blob-util'

export function createFiles() {
  const { fs, ios } = ReactNativeBlobUtil
  // excludeFromBackupKey does not URL-encode, which rules out "Application Support".
  const directory = `${fs.dirs.DocumentDir}/photos`
  const getPath = name => `${directory}/${name}`
  const getUri = name => `file://${getPath(name)}`

  // mkdir rejects if the directory exists, so concurrent writes must not both attempt it.
  const runExclusively = pLimit(1)
  const prepareDirectory = () =>
    runExclusively(async () => {
      if (!(await fs.exists(directory))) await fs.mkdir(directory)
      // The manifest excludes Android's files from backups.
      if (Platform.OS === 'ios') await ios.excludeFromBackupKey(directory)
    })

  /** Resolves to the path at which a native library can write `name`. */
  async function prepareWritePath(name) {
    await prepareDirectory()
    return getPath(name)
  }

  return {
    getUri,
    prepareWritePath,

    hasFile: name => fs.exists(getPath(name)),

    async listNames() {
      return (await fs.exists(directory)) ? fs.ls(directory) : []
    },

    async readBytes(name) {
      return toByteArray(await fs.readFile(getPath(name), 'base64'))
    },

    async writeBytes(name, bytes) {
      await fs.writeFile(await prepareWritePath(name), fromByteArray(bytes), 'base64')
    },

    async removeFile(name) {
      try {
        await fs.unlink(getPath(name))
      } catch (error) {
        // Android also rejects when the file is missing, with no distinct code.
        if (await fs.exists(getPath(name))) throw error
      }
    },

    async createFormPart(name) {
      return { uri: getUri(name), name, type: 'image/jpeg' }
    }
  }
}
