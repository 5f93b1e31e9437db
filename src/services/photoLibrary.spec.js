import { CameraRoll } from '@react-native-camera-roll/camera-roll'

import { createPhotoLibrary } from './photoLibrary'

jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn(async () => ({ node: { image: { uri: 'ph://asset' } } })) }
}))

const photoLibrary = createPhotoLibrary({ getUri: name => `file:///photos/${name}` })

describe('savePhoto', () => {
  it('saves the file with no album', async () => {
    await photoLibrary.savePhoto('a.jpg')

    expect(CameraRoll.saveAsset).toHaveBeenCalledWith('file:///photos/a.jpg', { type: 'photo' })
  })

  it("resolves to the asset's id", async () => {
    expect(await photoLibrary.savePhoto('a.jpg')).toBe('ph://asset')
  })
})
