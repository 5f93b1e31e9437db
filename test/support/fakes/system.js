export function createFakePermissions(initialStatuses) {
  const permissions = {
    /** Assign a status to simulate a change in the system's settings. */
    statuses: {
      camera: 'granted',
      location: 'granted',
      photoLibrary: 'granted',
      ...initialStatuses
    },
    /** What the user chooses when the system prompt appears. */
    promptAnswers: { camera: 'granted', location: 'granted', photoLibrary: 'granted' },
    openSettingsCount: 0,
    checkPermission: async name => permissions.statuses[name],
    async requestPermission(name) {
      const { statuses, promptAnswers } = permissions
      if (statuses[name] === 'undetermined') statuses[name] = promptAnswers[name]
      return statuses[name]
    },
    async openSettings() {
      permissions.openSettingsCount += 1
    }
  }
  return permissions
}

/** The services that only record their calls or return a settable value. */
export function createFakeSystemServices() {
  const chime = {
    playedVolumes: [],
    playChime(volume) {
      chime.playedVolumes.push(volume)
    }
  }
  const haptics = {
    tickCount: 0,
    playTick() {
      haptics.tickCount += 1
    }
  }
  const keepAwake = {
    isEnabled: false,
    setKeepAwake(isEnabled) {
      keepAwake.isEnabled = isEnabled
    }
  }
  const device = {
    appVersion: '1.0.0',
    batteryLevel: 0.8,
    getBatteryLevel: async () => device.batteryLevel
  }
  const maps = {
    hasMapApp: true,
    openedCoordinates: [],
    async openCoordinates(coordinates) {
      if (!maps.hasMapApp) throw new Error('No app handles map URLs')
      maps.openedCoordinates.push(coordinates)
    }
  }
  return { chime, haptics, keepAwake, device, maps }
}
