import { Linking, Platform } from 'react-native'

export const maps = {
  async openCoordinates({ lat, lon }) {
    // Without `q`, both map apps center on the position but show no marker.
    const position = `${lat.toFixed(6)},${lon.toFixed(6)}`
    await Linking.openURL(
      Platform.OS === 'ios'
        ? `maps://?ll=${position}&q=${position}`
        : `geo:${position}?q=${position}`
    )
  }
}
