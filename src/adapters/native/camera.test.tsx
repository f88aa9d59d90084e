import '@dev/testing/nativeLibraries'

import { fireEvent, render, screen } from '@testing-library/react-native'
import { Camera, CameraView } from 'expo-camera'
import { File, Paths } from 'expo-file-system'
import { ImageManipulator } from 'expo-image-manipulator'
import { Platform } from 'react-native'

import { nativeCamera } from './camera'

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn() },
  CameraView: class extends require('react').Component {
    takePictureAsync() {}
    render() {
      return null
    }
  },
}))

function renderCamera(size: { width: number; height: number }) {
  const original = new File(Paths.cache, 'original.jpg')
  original.write('pixels')
  jest
    .spyOn(CameraView.prototype, 'takePictureAsync')
    .mockResolvedValue({ uri: original.uri } as never)
  const image = {
    ...size,
    release: jest.fn(),
    saveAsync: async () => ({ uri: 'file:///scaled.jpg' }),
  }
  const context = {
    renderAsync: async () => image,
    resize: jest.fn().mockReturnThis(),
    release: jest.fn(),
  }
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never)

  const onReady = jest.fn()
  const onError = jest.fn()
  render(<nativeCamera.Preview facing="front" onReady={onReady} onError={onError} />)
  const view = screen.UNSAFE_getByType(CameraView)
  fireEvent(view, 'cameraReady')
  return { camera: onReady.mock.calls[0][0], context, onError, original, view }
}

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'denied'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('reports the permission %j as %s', async (response, expected) => {
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(response as never)

  expect(await nativeCamera.getPermission()).toBe(expected)
})

it('does not mirror selfies', () => {
  const { view } = renderCamera({ width: 3000, height: 4000 })

  expect(view.props.mirror).toBe(false)
})

it.each([
  ['android', '1600x1200'],
  ['ios', undefined],
] as const)('on %s, asks for a selfie size of %s', (platform, pictureSize) => {
  const replacement = jest.replaceProperty(Platform, 'OS', platform)

  const { view } = renderCamera({ width: 3000, height: 4000 })

  replacement.restore()
  expect(view.props.pictureSize).toBe(pictureSize)
})

it.each([
  [{ width: 3000, height: 4000 }, 720],
  [{ width: 4000, height: 3000 }, 960],
  [{ width: 480, height: 640 }, 480],
])('scales a picture of %j to a width of %i', async (size, width) => {
  const { camera, context } = renderCamera(size)

  expect(await camera.capture(960)).toBe('file:///scaled.jpg')
  expect(context.resize).toHaveBeenCalledWith({ width })
})

it('deletes the full-size picture', async () => {
  const { camera, original } = renderCamera({ width: 3000, height: 4000 })

  await camera.capture(960)

  expect(original.exists).toBe(false)
})

it('reports a camera that cannot start', () => {
  const { onError, view } = renderCamera({ width: 3000, height: 4000 })

  fireEvent(view, 'mountError', { message: 'Camera in use' })

  expect(onError).toHaveBeenCalledWith(new Error('Camera in use'))
})
