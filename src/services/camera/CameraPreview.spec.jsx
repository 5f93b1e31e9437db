import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { createRef } from 'react'
import { usePhotoOutput } from 'react-native-vision-camera'

import { createCamera } from '.'
import { capturePhoto } from './capturePhoto'
import { useDetectorOutput } from './useDetectorOutput'

jest.mock('./capturePhoto', () => ({ capturePhoto: jest.fn(async () => 'photo') }))
jest.mock('./useDetectorOutput', () => ({ useDetectorOutput: jest.fn(() => 'frameOutput') }))
jest.mock('react-native-vision-camera', () => ({
  ...jest.requireActual('react-native-vision-camera/src/utils/CommonResolutions'),
  Camera: 'Camera',
  usePhotoOutput: jest.fn(() => 'photoOutput')
}))

const files = { prepareWritePath: jest.fn() }
const { Preview } = createCamera(files)

const getCameraProps = () => screen.UNSAFE_getByType('Camera').props
const startCamera = () => act(async () => getCameraProps().onStarted())

function renderPreview(overrides) {
  const controller = { device: { hasTorch: true }, setTorchMode: jest.fn(async () => {}) }
  const nativeCamera = { controller, focusTo: jest.fn(async () => {}) }
  const callbacks = { onStarted: jest.fn(), onStopped: jest.fn(), onError: jest.fn() }
  const props = { ref: createRef(), isActive: true, isTorchOn: false, ...callbacks, ...overrides }
  render(<Preview {...props} />, { createNodeMock: () => nativeCamera })
  const updateProps = changes => screen.rerender(<Preview {...props} {...changes} />)
  return { ...props, ...nativeCamera, updateProps }
}

describe('camera.Preview', () => {
  it('shows the back camera in cover mode, oriented like the interface', () => {
    const { onError } = renderPreview()

    expect(getCameraProps()).toMatchObject({
      device: 'back',
      isActive: true,
      outputs: ['photoOutput', 'frameOutput'],
      orientationSource: 'interface',
      resizeMode: 'cover',
      implementationMode: 'compatible',
      allowHapticsAndSystemSoundsPlayback: true,
      onError
    })
  })

  it('requests JPEG photos at the highest resolution', () => {
    renderPreview()

    expect(usePhotoOutput).toHaveBeenLastCalledWith({
      containerFormat: 'jpeg',
      targetResolution: { width: 30000, height: 40000 }
    })
  })

  it("gives the detector the view's aspect ratio", () => {
    renderPreview({ frameStride: 2 })

    fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 390, height: 780 } } })

    expect(useDetectorOutput.mock.lastCall[0]).toMatchObject({
      viewAspectRatio: 0.5,
      frameStride: 2
    })
  })

  it('reports whether the started camera has a torch', async () => {
    const { onStarted } = renderPreview()

    await startCamera()

    expect(onStarted).toHaveBeenCalledWith({ hasTorch: true })
  })

  it.each(['onStopped', 'onInterruptionStarted'])('reports %s as a stop', async eventName => {
    const { onStopped } = renderPreview()
    await startCamera()

    act(() => getCameraProps()[eventName]())

    expect(onStopped).toHaveBeenCalledTimes(1)
  })

  it('reports the end of an interruption as a start', async () => {
    const { onStarted } = renderPreview()
    await startCamera()

    act(() => getCameraProps().onInterruptionStarted('unknown'))
    act(() => getCameraProps().onInterruptionEnded())

    expect(onStarted.mock.calls).toEqual([[{ hasTorch: true }], [{ hasTorch: true }]])
  })

  it('reports no start when an interruption ends while the camera is stopped', async () => {
    const { onStarted } = renderPreview()
    await startCamera()

    act(() => getCameraProps().onInterruptionStarted('unknown'))
    act(() => getCameraProps().onStopped())
    act(() => getCameraProps().onInterruptionEnded())

    expect(onStarted).toHaveBeenCalledTimes(1)
  })

  it('does not set the torch until the camera runs', () => {
    const { controller } = renderPreview({ isTorchOn: true })

    expect(controller.setTorchMode).not.toHaveBeenCalled()
  })

  it('switches the torch', async () => {
    const { controller, updateProps } = renderPreview({ isTorchOn: true })

    await startCamera()
    updateProps({ isTorchOn: false })

    expect(controller.setTorchMode.mock.calls).toEqual([['on'], ['off']])
  })

  it('restores the torch when the camera restarts', async () => {
    const { controller } = renderPreview({ isTorchOn: true })

    await startCamera()
    act(() => getCameraProps().onStopped())
    await startCamera()

    expect(controller.setTorchMode.mock.calls).toEqual([['on'], ['on']])
  })

  it('restores the torch after an interruption that starts and ends in one render', async () => {
    const { controller } = renderPreview({ isTorchOn: true })
    await startCamera()

    act(() => {
      getCameraProps().onInterruptionStarted('unknown')
      getCameraProps().onInterruptionEnded()
    })

    expect(controller.setTorchMode.mock.calls).toEqual([['on'], ['on']])
  })

  it('does not report a rejected torch request as a camera error', async () => {
    const { controller, onError } = renderPreview()
    controller.setTorchMode.mockRejectedValue(new Error('No flash unit'))

    await startCamera()

    expect(onError).not.toHaveBeenCalled()
  })

  it('focuses on a view point, and resolves when the request is replaced', async () => {
    const { ref, focusTo } = renderPreview()
    focusTo.mockRejectedValue(new Error('Cancelled by another startFocusAndMetering()'))

    await expect(ref.current.focusAt({ x: 10, y: 20 })).resolves.toBeUndefined()

    expect(focusTo).toHaveBeenCalledWith({ x: 10, y: 20 })
  })

  it('captures from the photo output', async () => {
    const { ref } = renderPreview()

    expect(await ref.current.capturePhoto()).toBe('photo')
    expect(capturePhoto).toHaveBeenCalledWith('photoOutput', files)
  })
})
