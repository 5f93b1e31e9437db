import { act, renderHook } from '@testing-library/react-native'
import { loadTensorflowModel } from 'react-native-fast-tflite'
import { useFrameOutput } from 'react-native-vision-camera'

import { MODEL_INPUT_SHAPES } from '../../detection'
import { createFrameHandler } from './frameHandler'
import { useDetectorOutput } from './useDetectorOutput'

jest.mock('../../../assets/detector.tflite', () => 42)
jest.mock('./frameHandler', () => ({ createFrameHandler: jest.fn(() => jest.fn()) }))
jest.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: jest.fn() }))
jest.mock('react-native-vision-camera', () => ({
  ...jest.requireActual('react-native-vision-camera/src/utils/CommonResolutions'),
  useFrameOutput: jest.fn()
}))

const MODEL = { inputs: MODEL_INPUT_SHAPES.map(shape => ({ dataType: 'uint8', shape })) }
const DETECTION = { score: 0.9, boxes: [] }

const getFrameOptions = () => useFrameOutput.mock.lastCall[0]
const getHandlerOptions = () => createFrameHandler.mock.lastCall[0]

function failFrames(frameCount) {
  act(() => {
    for (let index = 0; index < frameCount; index++) {
      getHandlerOptions().onFailure('Error: Invoke failed')
    }
  })
}

async function renderDetector(overrides) {
  const callbacks = { onDetection: jest.fn(), onDetectorStatus: jest.fn() }
  const props = { isActive: true, frameStride: 1, viewAspectRatio: 0.5, ...callbacks, ...overrides }
  const { rerender, unmount } = renderHook(useDetectorOutput, { initialProps: props })
  await act(async () => {})
  return { ...callbacks, unmount, updateProps: changes => rerender({ ...props, ...changes }) }
}

beforeEach(() => {
  jest.clearAllMocks()
  jest.spyOn(console, 'warn').mockImplementation()
  loadTensorflowModel.mockResolvedValue(MODEL)
})

describe('useDetectorOutput', () => {
  it('requests small, upright RGB frames and drops late ones', async () => {
    await renderDetector()

    expect(getFrameOptions()).toEqual({
      targetResolution: { width: 480, height: 640 },
      pixelFormat: 'rgb',
      enablePhysicalBufferRotation: true,
      enablePreviewSizedOutputBuffers: true,
      dropFramesWhileBusy: true,
      onFrameDropped: expect.any(Function),
      onFrame: createFrameHandler.mock.results[0].value
    })
  })

  it('loads the bundled model on the CPU and reports ready', async () => {
    const { onDetectorStatus } = await renderDetector()

    expect(loadTensorflowModel.mock.calls).toEqual([[42, []]])
    expect(onDetectorStatus.mock.calls).toEqual([['ready']])
  })

  it.each([
    ['is corrupt', () => Promise.reject(new Error('Failed to create TFLite model from data!'))],
    ['has other inputs', async () => ({ inputs: [{ dataType: 'uint8', shape: [1, 8, 8, 3] }] })]
  ])('reports unavailable when the model %s', async (_, loadModel) => {
    loadTensorflowModel.mockImplementation(loadModel)

    const { onDetectorStatus } = await renderDetector()

    expect(onDetectorStatus.mock.calls).toEqual([['unavailable']])
    expect(getFrameOptions().onFrame).toBeUndefined()
  })

  it('reports unavailable and stops scoring after 10 consecutive frames fail', async () => {
    const { onDetectorStatus } = await renderDetector()

    failFrames(10)

    expect(onDetectorStatus).toHaveBeenLastCalledWith('unavailable')
    expect(getFrameOptions().onFrame).toBeUndefined()
  })

  it('keeps scoring when a successful frame separates the failures', async () => {
    const { onDetectorStatus } = await renderDetector()

    failFrames(9)
    getHandlerOptions().onDetection(DETECTION)
    failFrames(9)

    expect(onDetectorStatus.mock.calls).toEqual([['ready']])
    expect(getFrameOptions().onFrame).toBeDefined()
  })

  it('scores nothing until the view is measured', async () => {
    await renderDetector({ viewAspectRatio: null })

    expect(getFrameOptions().onFrame).toBeUndefined()
  })

  it('replaces the worklet when frameStride changes', async () => {
    const { updateProps } = await renderDetector()

    updateProps({ frameStride: 2 })

    expect(getHandlerOptions()).toMatchObject({
      model: MODEL,
      frameStride: 2,
      viewAspectRatio: 0.5
    })
  })

  it('calls the latest onDetection without replacing the worklet', async () => {
    const { updateProps } = await renderDetector()
    const onDetection = jest.fn()

    updateProps({ onDetection })
    getHandlerOptions().onDetection(DETECTION)

    expect(onDetection).toHaveBeenCalledWith(DETECTION)
    expect(createFrameHandler).toHaveBeenCalledTimes(1)
  })

  it.each([
    ['the camera stopped', detector => detector.updateProps({ isActive: false })],
    ['unmounting', detector => detector.unmount()]
  ])('discards a detection that arrives after %s', async (_, stopDetector) => {
    const detector = await renderDetector()

    stopDetector(detector)
    getHandlerOptions().onDetection(DETECTION)

    expect(detector.onDetection).not.toHaveBeenCalled()
  })
})
