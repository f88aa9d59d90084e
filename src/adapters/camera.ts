import type { ComponentType } from 'react'

export const JPEG_QUALITY = 0.85

/** `denied` can be asked again; `blocked` changes only in the system's settings. */
export type CameraPermission = 'granted' | 'denied' | 'blocked'

export interface Camera {
  /**
   * Takes an upright, unmirrored JPEG and resolves to its local URI.
   * @param maxEdgePixels The limit for the longer side of the picture.
   */
  capture(maxEdgePixels: number): Promise<string>
}

export interface CameraPreviewProps {
  facing: 'front' | 'back'
  onReady: (camera: Camera) => void
  onError: (error: Error) => void
}

export interface CameraAdapter {
  getPermission(): Promise<CameraPermission>
  requestPermission(): Promise<CameraPermission>
  /** Fills its parent, which must have a size. */
  Preview: ComponentType<CameraPreviewProps>
}
