import { AppState, Platform } from 'react-native'

import { createAppState } from './appState'

function startWatch({ platform, isPromptOpen = false }) {
  jest.replaceProperty(Platform, 'OS', platform)
  const onChange = jest.fn()
  const stopWatch = createAppState({ isPromptOpen: () => isPromptOpen }).watchForeground(onChange)
  const [, listener] = AppState.addEventListener.mock.lastCall
  return { onChange, stopWatch, emitStates: (...states) => states.forEach(listener) }
}

describe('watchForeground', () => {
  it.each(['android', 'ios'])('reports the background and the return on %s', platform => {
    const { onChange, emitStates } = startWatch({ platform })

    emitStates('inactive', 'background', 'active')

    expect(onChange.mock.calls).toEqual([[false], [true]])
  })

  it('ignores a system prompt on iOS', () => {
    const { onChange, emitStates } = startWatch({ platform: 'ios', isPromptOpen: true })

    emitStates('inactive', 'active')

    expect(onChange).not.toHaveBeenCalled()
  })

  it('ignores a system prompt on Android', () => {
    const { onChange, emitStates } = startWatch({ platform: 'android', isPromptOpen: true })

    emitStates('background', 'active')

    expect(onChange).not.toHaveBeenCalled()
  })

  it('removes its listener', () => {
    startWatch({ platform: 'ios' }).stopWatch()

    expect(AppState.addEventListener.mock.results.at(-1).value.remove).toHaveBeenCalled()
  })
})
