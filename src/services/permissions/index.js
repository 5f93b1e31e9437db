import { Platform } from 'react-native'
import { openSettings } from 'react-native-permissions'

import { createAndroidPermissions } from './androidPermissions'
import { iosPermissions } from './iosPermissions'

export function createPermissions() {
  const platformPermissions = Platform.OS === 'ios' ? iosPermissions : createAndroidPermissions()
  let pendingRequestCount = 0

  return {
    checkPermission: platformPermissions.checkPermission,

    async requestPermission(name) {
      pendingRequestCount += 1
      try {
        return await platformPermissions.requestPermission(name)
      } finally {
        pendingRequestCount -= 1
      }
    },

    openSettings: () => openSettings('application'),

    /** Lets the appState adapter tell a system prompt from the background. */
    isPromptOpen: () => pendingRequestCount > 0
  }
}
