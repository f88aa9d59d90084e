import type { Adapters } from '..'
import { xhrNetwork } from '../network'
import { nativeBiometrics } from './biometrics'
import { nativeCamera } from './camera'
import { nativeFiles } from './files'
import { nativeLocation } from './location'
import { NativePdfPage } from './NativePdfPage'
import { nativeSharing } from './sharing'
import { createEncryptedStorage, createKeychainStorage, createPreferenceStorage } from './storage'
import {
  nativeAppState,
  nativeClipboard,
  nativeConnectivity,
  nativeDevice,
  nativeHaptics,
  nativeLinks,
  nativeMailComposer,
} from './system'

export function createNativeAdapters(): Adapters {
  const keychain = createKeychainStorage()
  return {
    appState: nativeAppState,
    biometrics: nativeBiometrics,
    camera: nativeCamera,
    clipboard: nativeClipboard,
    connectivity: nativeConnectivity,
    device: nativeDevice,
    files: nativeFiles,
    haptics: nativeHaptics,
    links: nativeLinks,
    location: nativeLocation,
    mailComposer: nativeMailComposer,
    network: xhrNetwork,
    PdfPage: NativePdfPage,
    sharing: nativeSharing,
    secureStorage: keychain,
    pinStorage: keychain,
    cacheStorage: createEncryptedStorage(keychain),
    preferenceStorage: createPreferenceStorage(),
  }
}
