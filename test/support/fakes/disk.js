/** What survives a restart: storage entries, private files and the photo library. */
export function createFakeDisk() {
  return { entries: new Map(), files: new Map(), libraryPhotos: [] }
}

/**
 * Runs before every disk access of one app process. An operation is named after its service
 * function, such as 'storage.setMany', 'files.writeBytes' or 'photoLibrary.savePhoto'.
 */
export function createFaultInjector() {
  let interceptor = null
  return {
    async intercept(operation, target) {
      await interceptor?.(operation, target)
    },
    /** `callback(operation, target)` may throw to fail the access or return a promise to delay it. */
    setInterceptor(callback) {
      interceptor = callback
    },
    /** Fails every access of the named operations until `clear` is called. */
    failOperations(...operations) {
      interceptor = operation => {
        if (operations.includes(operation)) throw new Error(`Injected failure of ${operation}`)
      }
    },
    /** Delays the accesses that match `predicate` until the returned function is called. */
    pauseWhen(predicate) {
      let resume
      const pause = new Promise(resolve => {
        resume = resolve
      })
      interceptor = (operation, target) => predicate(operation, target) && pause
      return resume
    },
    clear() {
      interceptor = null
    }
  }
}

export function createFakeStorage({ entries }, faults) {
  return {
    async getAllKeys() {
      await faults.intercept('storage.getAllKeys')
      return [...entries.keys()]
    },
    async getMany(keys) {
      await faults.intercept('storage.getMany', keys)
      return Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null]))
    },
    async setMany(newEntries) {
      await faults.intercept('storage.setMany', newEntries)
      for (const [key, value] of Object.entries(newEntries)) entries.set(key, value)
    },
    async removeMany(keys) {
      // Intercepted for each key, because the real call may stop part-way through.
      for (const key of keys) {
        await faults.intercept('storage.removeMany', key)
        entries.delete(key)
      }
    }
  }
}

export function createFakeFiles({ files }, faults) {
  async function readBytes(name) {
    await faults.intercept('files.readBytes', name)
    if (!files.has(name)) throw new Error(`File ${name} does not exist`)
    return files.get(name)
  }

  return {
    getUri: name => `file:///private/${name}`,
    async hasFile(name) {
      await faults.intercept('files.hasFile', name)
      return files.has(name)
    },
    async listNames() {
      await faults.intercept('files.listNames')
      return [...files.keys()]
    },
    readBytes,
    async writeBytes(name, bytes) {
      await faults.intercept('files.writeBytes', name)
      files.set(name, bytes)
    },
    async removeFile(name) {
      await faults.intercept('files.removeFile', name)
      files.delete(name)
    },
    createFormPart: async name => new File([await readBytes(name)], name, { type: 'image/jpeg' })
  }
}

export function createFakePhotoLibrary({ libraryPhotos }, faults, files) {
  return {
    async savePhoto(name) {
      await faults.intercept('photoLibrary.savePhoto', name)
      const photo = {
        bytes: await files.readBytes(name),
        assetId: `asset-${libraryPhotos.length + 1}`
      }
      libraryPhotos.push(photo)
      return photo.assetId
    }
  }
}
