import type { Adapters } from '..'
import { xhrNetwork } from '../network'
import { createMemoryStorage } from '../storage'
import { BrowserPdfPage } from './BrowserPdfPage'
import { browserCamera } from './camera'
import { browserSharing, createBrowserFiles } from './files'
import {
  browserAppState,
  browserClipboard,
  browserConnectivity,
  browserDevice,
  browserLinks,
  browserLocation,
  browserMailComposer,
  unavailableBiometrics,
  unavailableHaptics,
} from './system'

/** The computer may be shared, so only the token outlasts a reload, and only in its tab. */
export function createBrowserAdapters(): Adapters {
  return {
    appState: browserAppState,
    biometrics: unavailableBiometrics,
    camera: browserCamera,
    clipboard: browserClipboard,
    connectivity: browserConnectivity,
    device: browserDevice,
    files: createBrowserFiles(),
    haptics: unavailableHaptics,
    links: browserLinks,
    location: browserLocation,
    mailComposer: browserMailComposer,
    network: xhrNetwork,
    PdfPage: BrowserPdfPage,
    sharing: browserSharing,
    secureStorage: sessionStorage,
    pinStorage: createMemoryStorage(),
    cacheStorage: createMemoryStorage(),
    preferenceStorage: localStorage,
  }
}
