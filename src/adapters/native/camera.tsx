import type { PermissionResponse } from 'expo'
import { Camera, CameraView } from 'expo-camera'
import { File } from 'expo-file-system'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { type ReactElement, useRef } from 'react'
import { Platform } from 'react-native'

import {
  type CameraAdapter,
  type CameraPermission,
  type CameraPreviewProps,
  JPEG_QUALITY,
} from '../camera'

/**
 * Without a size, Android captures at the sensor's highest and decodes that bitmap twice for
 * each frame. It takes the nearest size at or below these. iOS accepts only its own presets.
 */
const ANDROID_PICTURE_SIZES = { back: '2592x1944', front: '1600x1200' }

function convertPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return 'granted'
  return canAskAgain ? 'denied' : 'blocked'
}

/** Re-encodes the picture, which also applies its orientation and drops its EXIF data. */
async function scalePicture(uri: string, maxEdgePixels: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri)
  const upright = await context.renderAsync()
  const scale = Math.min(1, maxEdgePixels / Math.max(upright.width, upright.height))
  const scaled = await context.resize({ width: Math.round(upright.width * scale) }).renderAsync()
  try {
    return (await scaled.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri
  } finally {
    // The garbage collector does not see the size of these native bitmaps.
    for (const sharedObject of [scaled, upright, context]) sharedObject.release()
  }
}

function NativeCameraPreview({ facing, onReady, onError }: CameraPreviewProps): ReactElement {
  const viewRef = useRef<CameraView>(null)

  async function capture(maxEdgePixels: number): Promise<string> {
    const picture = await viewRef.current?.takePictureAsync({ quality: 0.9, shutterSound: false })
    if (!picture) throw new Error('The camera view was unmounted before the capture')
    try {
      return await scalePicture(picture.uri, maxEdgePixels)
    } finally {
      new File(picture.uri).delete()
    }
  }

  return (
    <CameraView
      ref={viewRef}
      style={{ flex: 1 }}
      facing={facing}
      mirror={false}
      pictureSize={Platform.OS === 'android' ? ANDROID_PICTURE_SIZES[facing] : undefined}
      animateShutter={false}
      onCameraReady={() => onReady({ capture })}
      onMountError={({ message }) => onError(new Error(message))}
    />
  )
}

export const nativeCamera: CameraAdapter = {
  getPermission: async () => convertPermission(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => convertPermission(await Camera.requestCameraPermissionsAsync()),
  Preview: NativeCameraPreview,
}
