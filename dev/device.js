import { useSyncExternalStore } from 'react'

import { DEFAULT_DEVICE_STATE, DEVICE_STATE_KEY } from './deviceDefaults'

const listeners = new Set()
let state = { ...DEFAULT_DEVICE_STATE, ...JSON.parse(localStorage.getItem(DEVICE_STATE_KEY)) }

/** The simulated phone: the controls write its state, and the stand-in services read it. */
export const device = {
  // Outside the state, because it changes at every frame.
  scoredFrameCount: 0,

  getState: () => state,

  update(changes) {
    state = { ...state, ...changes }
    localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(state))
    listeners.forEach(listener => listener(state))
  },

  increment(key) {
    device.update({ [key]: state[key] + 1 })
  },

  subscribe(listener) {
    listeners.add(listener)
    return () => listeners.delete(listener)
  },

  /** Calls `onChange` whenever the value of `key` changes. */
  watch(key, onChange) {
    let value = state[key]
    return device.subscribe(() => {
      if (state[key] === value) return
      value = state[key]
      onChange(value)
    })
  }
}

export function useDeviceValue(key) {
  return useSyncExternalStore(device.subscribe, () => state[key])
}
