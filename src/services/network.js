import NetInfo from '@react-native-community/netinfo'

export function createNetwork() {
  // By default, NetInfo polls a Google URL from its first subscription onwards.
  NetInfo.configure({ reachabilityShouldRun: () => false })

  return {
    watchConnection(onChange) {
      return NetInfo.addEventListener(state => onChange(state.isConnected === true))
    }
  }
}
