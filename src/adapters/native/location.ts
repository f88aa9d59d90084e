import * as Location from 'expo-location'

import { MAX_LOCATION_AGE_MS, waitForCoordinates } from '../location'
import type { LocationAdapter } from '../system'

/** Asks only once: a user who declined is not asked again at each signature. */
async function ensurePermission(): Promise<boolean> {
  const { granted, status } = await Location.getForegroundPermissionsAsync()
  if (status !== Location.PermissionStatus.UNDETERMINED) return granted
  return (await Location.requestForegroundPermissionsAsync()).granted
}

async function getPosition(): Promise<Location.LocationObject> {
  return (
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_LOCATION_AGE_MS })) ??
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    })
  )
}

export const nativeLocation: LocationAdapter = {
  async getCoordinates() {
    const isGranted = await ensurePermission().catch(() => false)
    return isGranted ? waitForCoordinates(getPosition()) : null
  },
}
