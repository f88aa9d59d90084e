import * as Location from 'expo-location'

import { LOCATION_TIMEOUT_MS } from '../location'
import { nativeLocation } from './location'

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  getForegroundPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true })),
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: -6.2, longitude: 106.8 } })),
}))
jest.useFakeTimers()

const library = jest.mocked(Location)

function setPermission(status: string) {
  library.getForegroundPermissionsAsync.mockResolvedValueOnce({ status, granted: false } as never)
}

it('asks for permission the first time, and returns the coordinates', async () => {
  setPermission('undetermined')

  expect(await nativeLocation.getCoordinates()).toEqual({ lat: -6.2, lng: 106.8 })
})

it('does not ask again after a refusal', async () => {
  setPermission('denied')

  expect(await nativeLocation.getCoordinates()).toBeNull()
  expect(library.requestForegroundPermissionsAsync).not.toHaveBeenCalled()
})

it('returns null when location services are off', async () => {
  library.getCurrentPositionAsync.mockRejectedValueOnce(new Error('Location services are disabled'))

  expect(await nativeLocation.getCoordinates()).toBeNull()
})

it('returns null when no position arrives in time', async () => {
  library.getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => undefined))

  const coordinates = nativeLocation.getCoordinates()
  await jest.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS)

  expect(await coordinates).toBeNull()
})
