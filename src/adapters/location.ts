import type { Coordinates, LocationAdapter } from './system'

export const LOCATION_TIMEOUT_MS = 3000
export const MAX_LOCATION_AGE_MS = 5 * 60 * 1000

/** Resolves to null when `position` rejects or takes longer than `LOCATION_TIMEOUT_MS`. */
export function waitForCoordinates(
  position: Promise<{ coords: { latitude: number; longitude: number } }>,
): ReturnType<LocationAdapter['getCoordinates']> {
  return new Promise<Coordinates | null>((resolve) => {
    const timer = setTimeout(() => resolve(null), LOCATION_TIMEOUT_MS)
    position
      .then(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        () => resolve(null),
      )
      .finally(() => clearTimeout(timer))
  })
}
