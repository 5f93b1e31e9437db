const WRITE_OPERATIONS = [
  'storage.setMany',
  'storage.removeMany',
  'files.writeBytes',
  'files.removeFile',
  'photoLibrary.savePhoto'
]

/**
 * Fails the write at `writeIndex`, counted from now. With `isCrash`, every later write fails too,
 * so the disk stays as a killed process would leave it. `hasOccurred` reports whether it did.
 */
export function injectWriteFault(services, { writeIndex, isCrash }) {
  const fault = { hasOccurred: false }
  let writeCount = 0
  services.faults.setInterceptor(operation => {
    if (!WRITE_OPERATIONS.includes(operation)) return
    if (writeCount++ === writeIndex || (isCrash && fault.hasOccurred)) {
      fault.hasOccurred = true
      throw new Error(`Injected failure of ${operation}`)
    }
  })
  return fault
}
