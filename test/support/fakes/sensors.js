export const DEFAULT_POSITION = { lat: 37.812345, lon: -81.234567, accuracyM: 12, altitudeM: 640 }

function createEmitter() {
  const listeners = new Set()
  return {
    addListener(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    emit: value => [...listeners].forEach(listener => listener(value)),
    hasListeners: () => listeners.size > 0
  }
}

/** A watch that reports values and errors. */
function createSensor() {
  const values = createEmitter()
  const errors = createEmitter()
  function addWatch(onValue, onError) {
    const removers = [values.addListener(onValue), errors.addListener(onError)]
    return () => removers.forEach(removeListener => removeListener())
  }
  return {
    addWatch,
    emitValue: values.emit,
    emitError: errors.emit,
    isWatching: values.hasListeners
  }
}

export function createFakeLocation() {
  const { addWatch, emitValue, emitError, isWatching } = createSensor()
  return {
    watchPosition(onFix, onError) {
      if (isWatching()) throw new Error('watchPosition was called while a watch is active')
      return addWatch(onFix, onError)
    },
    /** Reports DEFAULT_POSITION at the current time, overridden by `fields`, to an active watch. */
    emitFix: fields => emitValue({ ...DEFAULT_POSITION, timestampMs: Date.now(), ...fields }),
    emitError,
    isWatching
  }
}

export function createFakeOrientation() {
  const { addWatch, emitValue, emitError, isWatching } = createSensor()
  return {
    watchOrientation: addWatch,
    emitSample: emitValue,
    emitUnavailable: emitError,
    isWatching
  }
}

export function createFakeNetwork(isInitiallyOnline) {
  const emitter = createEmitter()
  let isOnline = isInitiallyOnline
  return {
    watchConnection(onChange) {
      onChange(isOnline)
      return emitter.addListener(onChange)
    },
    setOnline(value) {
      isOnline = value
      emitter.emit(value)
    }
  }
}

export function createFakeAppState() {
  const emitter = createEmitter()
  return { watchForeground: emitter.addListener, setForeground: emitter.emit }
}
