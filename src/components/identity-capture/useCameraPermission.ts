import { useState } from 'react'

import { useAdapters } from '@/dependencies'

interface CameraPermissionRequest {
  /** Only the system's settings can grant the permission now. */
  isBlocked: boolean
  /** Asks for the camera if needed, and resolves to whether it may be used. */
  request(): Promise<boolean>
}

export function useCameraPermission(): CameraPermissionRequest {
  const { camera } = useAdapters()
  const [isBlocked, setIsBlocked] = useState(false)
  return {
    isBlocked,
    async request() {
      const current = await camera.getPermission()
      const permission = current === 'denied' ? await camera.requestPermission() : current
      setIsBlocked(permission === 'blocked')
      return permission === 'granted'
    },
  }
}
