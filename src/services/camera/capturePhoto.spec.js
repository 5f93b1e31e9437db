import { capturePhoto } from './capturePhoto'

const files = { prepareWritePath: async name => `/photos/${name}` }
const RESIZE_OPTIONS = { maxDimension: 2048, quality: 85 }

const flushPromises = () => new Promise(resolve => setImmediate(resolve))

async function captureMockPhoto({ width = 3024, height = 4032 } = {}) {
  const resizedImage = { saveToFileAsync: jest.fn(), dispose: jest.fn() }
  const image = { width, height, resizeAsync: jest.fn(() => resizedImage), dispose: jest.fn() }
  const nativePhoto = {
    saveToFileAsync: jest.fn(),
    toImageAsync: jest.fn(async () => image),
    dispose: jest.fn()
  }
  const photoOutput = { capturePhoto: jest.fn(async () => nativePhoto) }
  const photo = await capturePhoto(photoOutput, files)
  return { photo, photoOutput, nativePhoto, image, resizedImage }
}

describe('capturePhoto', () => {
  it('captures silently and with no location', async () => {
    const { photoOutput } = await captureMockPhoto()

    expect(photoOutput.capturePhoto.mock.calls).toEqual([[{ enableShutterSound: false }, {}]])
  })

  it('saves the original to a plain path', async () => {
    const { photo, nativePhoto } = await captureMockPhoto()

    await photo.saveOriginal('a.jpg')

    expect(nativePhoto.saveToFileAsync).toHaveBeenCalledWith('/photos/a.jpg')
  })

  it.each([
    [3024, 4032, [1536, 2048]],
    [4000, 2250, [2048, 1152]],
    [480, 640, [480, 640]]
  ])('resizes %i x %i to %j', async (width, height, expected) => {
    const { photo, image, resizedImage } = await captureMockPhoto({ width, height })

    await photo.saveResized('a.jpg', RESIZE_OPTIONS)

    expect(image.resizeAsync).toHaveBeenCalledWith(...expected)
    expect(resizedImage.saveToFileAsync).toHaveBeenCalledWith('/photos/a.jpg', 'jpg', 85)
  })

  it('decodes the photo once for all resized copies', async () => {
    const { photo, nativePhoto } = await captureMockPhoto()

    await Promise.all(['a.jpg', 'b.jpg'].map(name => photo.saveResized(name, RESIZE_OPTIONS)))

    expect(nativePhoto.toImageAsync).toHaveBeenCalledTimes(1)
  })

  it('disposes no image between writes', async () => {
    const { photo, image, resizedImage } = await captureMockPhoto()

    await photo.saveResized('a.jpg', RESIZE_OPTIONS)

    expect(image.dispose).not.toHaveBeenCalled()
    expect(resizedImage.dispose).not.toHaveBeenCalled()
  })

  it('disposes both images with the photo, also after a failed write', async () => {
    const { photo, image, resizedImage } = await captureMockPhoto()
    resizedImage.saveToFileAsync.mockRejectedValue(new Error('ENOSPC'))

    await expect(photo.saveResized('a.jpg', RESIZE_OPTIONS)).rejects.toThrow('ENOSPC')
    photo.dispose()
    await flushPromises()

    expect(image.dispose).toHaveBeenCalledTimes(1)
    expect(resizedImage.dispose).toHaveBeenCalledTimes(1)
  })

  it('disposes the photo only after pending writes', async () => {
    const { photo, nativePhoto, resizedImage } = await captureMockPhoto()

    photo.saveResized('a.jpg', RESIZE_OPTIONS)
    photo.dispose()
    await flushPromises()

    expect(nativePhoto.dispose.mock.invocationCallOrder[0]).toBeGreaterThan(
      resizedImage.saveToFileAsync.mock.invocationCallOrder[0]
    )
  })
})
