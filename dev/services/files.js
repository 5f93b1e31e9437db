import { createStore, del, entries, set } from 'idb-keyval'

import { assertWritable } from './storage'

export const fileStore = createStore('threeprong-files', 'files')

/** Stores each file as a Blob in IndexedDB, with an in-memory index for the synchronous calls. */
export async function createFiles() {
  const blobs = new Map(await entries(fileStore))
  const objectUrls = new WeakMap()

  function getBlob(name) {
    if (!blobs.has(name)) throw new Error(`File not found: ${name}`)
    return blobs.get(name)
  }

  return {
    getUri(name) {
      const blob = blobs.get(name)
      if (!blob) return 'data:,'
      if (!objectUrls.has(blob)) objectUrls.set(blob, URL.createObjectURL(blob))
      return objectUrls.get(blob)
    },
    hasFile: async name => blobs.has(name),
    listNames: async () => [...blobs.keys()],
    readBytes: async name => new Uint8Array(await getBlob(name).arrayBuffer()),
    async writeBytes(name, bytes) {
      assertWritable()
      const blob = new Blob([bytes], { type: 'image/jpeg' })
      await set(name, blob, fileStore)
      blobs.set(name, blob)
    },
    async removeFile(name) {
      await del(name, fileStore)
      blobs.delete(name)
    },
    createFormPart: name => new File([getBlob(name)], name, { type: 'image/jpeg' })
  }
}
