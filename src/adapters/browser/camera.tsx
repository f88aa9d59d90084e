import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react'

import { type CameraAdapter, type CameraPreviewProps, JPEG_QUALITY } from '../camera'

/** Encodes `canvas` as a JPEG and resolves to its `blob:` URI. */
export function encodeCanvas(canvas: HTMLCanvasElement): Promise<string> {
  return new Promise((resolve, reject) =>
    canvas.toBlob(
      (blob) =>
        blob ? resolve(URL.createObjectURL(blob)) : reject(new Error('The canvas has no pixels')),
      'image/jpeg',
      JPEG_QUALITY,
    ),
  )
}

function captureFrame(video: HTMLVideoElement, maxEdgePixels: number): Promise<string> {
  const scale = Math.min(1, maxEdgePixels / Math.max(video.videoWidth, video.videoHeight))
  const canvas = document.createElement('canvas')
  canvas.width = Math.round(video.videoWidth * scale)
  canvas.height = Math.round(video.videoHeight * scale)
  canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height)
  return encodeCanvas(canvas)
}

function stopStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop()
}

function BrowserCameraPreview({ facing, onReady, onError }: CameraPreviewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null)
  const reportError = useEffectEvent(onError)

  useEffect(() => {
    let isMounted = true
    const opening = navigator.mediaDevices.getUserMedia({
      video: {
        facingMode: facing === 'front' ? 'user' : 'environment',
        width: { ideal: 1920 },
        height: { ideal: 1440 },
      },
    })
    opening.then(
      (stream) => isMounted && videoRef.current && (videoRef.current.srcObject = stream),
      (error: Error) => isMounted && reportError(error),
    )
    return () => {
      isMounted = false
      opening.then(stopStream, () => undefined)
    }
  }, [facing])

  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      muted
      playsInline
      onLoadedData={({ currentTarget: video }) =>
        onReady({ capture: (maxEdgePixels) => captureFrame(video, maxEdgePixels) })
      }
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        // Only the preview is mirrored; the frames are not.
        transform: facing === 'front' ? 'scaleX(-1)' : undefined,
      }}
    />
  )
}

export const browserCamera: CameraAdapter = {
  async getPermission() {
    // Older versions of Firefox reject this permission name.
    const status = await navigator.permissions.query({ name: 'camera' }).catch(() => null)
    if (status?.state === 'granted') return 'granted'
    return status?.state === 'denied' ? 'blocked' : 'denied'
  },

  async requestPermission() {
    try {
      stopStream(await navigator.mediaDevices.getUserMedia({ video: true }))
      return 'granted'
    } catch {
      return 'blocked'
    }
  },

  Preview: BrowserCameraPreview,
}
