import vm from 'node:vm'

/**
 * Rebuilds `worklet` as react-native-worklets does on another thread: from the source text and
 * closure that its Babel plugin emits, in a new global scope. A callee that is not a worklet throws
 * when called, and a variable that was not captured is undefined. `sharedValues` stand for native
 * objects and pass through unchanged.
 */
export function copyToWorkletRuntime(worklet, sharedValues) {
  const context = vm.createContext()

  function copyValue(value) {
    if (sharedValues.includes(value) || Object(value) !== value) return value
    if (Array.isArray(value)) return Object.freeze(value.map(copyValue))
    if (typeof value === 'object') {
      const entries = Object.entries(value).map(([key, item]) => [key, copyValue(item)])
      return Object.freeze(Object.fromEntries(entries))
    }
    if (value.__workletHash === undefined) {
      return () => {
        throw new Error(`${value.name} is not a worklet`)
      }
    }
    const compiled = vm.runInContext(`(${value.__initData.code}\n)`, context)
    return compiled.bind({ __closure: copyValue(value.__closure) })
  }

  return copyValue(worklet)
}
