import { CameraRoll } from '@react-native-camera-roll/camera-roll'

export function createPhotoLibrary(files) {
  return {
    async savePhoto(name) {
      // An `album` would require full library access on iOS.
      const asset = await CameraRoll.saveAsset(files.getUri(name), { type: 'photo' })
      return asset.node.image.uri
    }
  }
}
