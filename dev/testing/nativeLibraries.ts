// Replaces the native side of the libraries under src/adapters/native with the behavior that they
// document. Import it before the adapters. expo-file-system brings its own in-memory file system.
import { Paths } from 'expo-file-system'
import { AppState, type AppStateStatus } from 'react-native'

interface MmkvFile {
  encryptionKey?: string
  entries: Map<string, string>
}

const mockPhone = {
  keychain: new Map<string, string>(),
  mmkvFiles: new Map<string, MmkvFile>(),
  networkListeners: new Set<(state: { isConnected: boolean | null }) => void>(),
  appStateListeners: new Set<(state: AppStateStatus) => void>(),
  isConnected: true as boolean | null,
}

/** The state that outlasts a restart of the app, and the events that the phone raises. */
export const phone = {
  keychain: mockPhone.keychain,
  mmkvFiles: mockPhone.mmkvFiles,
  setConnected(isConnected: boolean | null) {
    mockPhone.isConnected = isConnected
    mockPhone.networkListeners.forEach((listener) => listener({ isConnected }))
  },
  setAppState(state: AppStateStatus) {
    mockPhone.appStateListeners.forEach((listener) => listener(state))
  },
}

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock-this-device',
  WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: 'when-passcode-set-this-device',
  getItem: jest.fn((key) => mockPhone.keychain.get(key) ?? null),
  setItem: jest.fn((key, value) => void mockPhone.keychain.set(key, value)),
  getItemAsync: jest.fn(async (key) => mockPhone.keychain.get(key) ?? null),
  setItemAsync: jest.fn(async (key, value) => void mockPhone.keychain.set(key, value)),
  deleteItemAsync: jest.fn(async (key) => void mockPhone.keychain.delete(key)),
}))

jest.mock('react-native-mmkv', () => ({
  deleteMMKV: (id: string) => mockPhone.mmkvFiles.delete(id),
  createMMKV: jest.fn(({ id, encryptionKey }) => {
    const file = mockPhone.mmkvFiles.get(id) ?? { encryptionKey, entries: new Map() }
    if (file.encryptionKey !== encryptionKey) throw new Error(`Wrong encryption key for ${id}`)
    mockPhone.mmkvFiles.set(id, file)
    return {
      contains: (key: string) => file.entries.has(key),
      getString: (key: string) => file.entries.get(key),
      set: (key: string, value: string) => file.entries.set(key, value),
      remove: (key: string) => file.entries.delete(key),
      trim: () => undefined,
    }
  }),
}))

jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto')
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digest: async (algorithm: string, bytes: Uint8Array) =>
      Uint8Array.from(crypto.createHash(algorithm).update(bytes).digest()).buffer,
    getRandomValues: (bytes: Uint8Array) => crypto.randomFillSync(bytes),
    randomUUID: () => crypto.randomUUID(),
  }
})

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
  hasHardwareAsync: jest.fn(async () => true),
  getEnrolledLevelAsync: jest.fn(async () => 3),
  authenticateAsync: jest.fn(async () => ({ success: true })),
}))

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener(listener: never) {
    mockPhone.networkListeners.add(listener)
    mockPhone.networkListeners.forEach((notify) => notify({ isConnected: mockPhone.isConnected }))
    return () => mockPhone.networkListeners.delete(listener)
  },
}))

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en' }],
  getCalendars: () => [{ timeZone: 'Asia/Jakarta' }],
}))

jest.mock('expo-linking', () => ({
  getInitialURL: jest.fn(async () => null),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => undefined),
}))

jest.mock('expo-screen-capture', () => ({ preventScreenCaptureAsync: jest.fn() }))
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}))
jest.mock('react-native-blob-util', () => ({ MediaCollection: { copyToMediaStore: jest.fn() } }))
jest.mock('react-native-pdf', () => 'Pdf')

beforeEach(() => {
  mockPhone.keychain.clear()
  mockPhone.mmkvFiles.clear()
  mockPhone.isConnected = true
  for (const directory of [Paths.cache, Paths.document]) {
    directory.list().forEach((entry) => entry.delete())
  }
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    mockPhone.appStateListeners.add(listener)
    return { remove: () => void mockPhone.appStateListeners.delete(listener) }
  })
})
