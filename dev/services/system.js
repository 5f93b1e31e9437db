import chimeUrl from '../../assets/chime.wav'
import { version } from '../../package.json'
import { device } from '../device'

export const permissions = {
  checkPermission: async name => device.getState()[name],
  async requestPermission(name) {
    const { [name]: status, promptAnswer } = device.getState()
    if (status === 'undetermined') device.update({ [name]: promptAnswer })
    return device.getState()[name]
  },
  async openSettings() {
    document.getElementById('permissions').querySelector('select').focus()
  }
}

export const appState = {
  watchForeground(onChange) {
    // On a phone, permissions change in the system's settings, with the app in the background.
    function simulateSettingsVisit() {
      onChange(false)
      onChange(device.getState().isForeground)
    }
    const unsubscribers = [
      device.watch('isForeground', onChange),
      device.watch('settingsVisitCount', simulateSettingsVisit)
    ]
    return () => unsubscribers.forEach(unsubscribe => unsubscribe())
  }
}

export const network = {
  watchConnection(onChange) {
    onChange(device.getState().isOnline)
    return device.watch('isOnline', onChange)
  }
}

export const chime = {
  playChime(volume) {
    if (device.getState().isSilenced) return
    device.increment('chimeCount')
    const audio = Object.assign(new Audio(chimeUrl), { volume })
    audio.play().catch(error => console.warn(`The browser blocked the chime: ${error.message}`))
  }
}

export const haptics = { playTick: () => device.increment('tickCount') }

export const keepAwake = { setKeepAwake: isKeptAwake => device.update({ isKeptAwake }) }

export const deviceInfo = {
  appVersion: version,
  getBatteryLevel: async () => device.getState().batteryPercent / 100
}

export const maps = {
  async openCoordinates({ lat, lon }) {
    if (!device.getState().hasMapApp) throw new Error('No handler for map URLs')
    device.update({ mapCoordinates: `${lat.toFixed(5)}, ${lon.toFixed(5)}` })
  }
}

export const photoLibrary = {
  async savePhoto(name) {
    const { photoLibrary: permission, isLibraryFull } = device.getState()
    if (permission !== 'granted') throw new Error(`Photo library permission is ${permission}`)
    if (isLibraryFull) throw new Error('Simulated photo library failure: no space left on device')
    device.increment('libraryPhotoCount')
    return `preview-library://${name}`
  }
}
