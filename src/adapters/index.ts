import type { BiometricsAdapter } from './biometrics'
import type { CameraAdapter } from './camera'
import type { FilesAdapter, SharingAdapter } from './files'
import type { PdfPageComponent } from './pdfPage'
import type { KeyValueStorage } from './storage'
import type {
  AppStateAdapter,
  ClipboardAdapter,
  ConnectivityAdapter,
  DeviceAdapter,
  HapticsAdapter,
  LinksAdapter,
  LocationAdapter,
  MailComposerAdapter,
  NetworkAdapter,
} from './system'

/** Everything that the app asks of the device. An entry point chooses the implementations. */
export interface Adapters {
  appState: AppStateAdapter
  biometrics: BiometricsAdapter
  camera: CameraAdapter
  clipboard: ClipboardAdapter
  connectivity: ConnectivityAdapter
  device: DeviceAdapter
  files: FilesAdapter
  haptics: HapticsAdapter
  links: LinksAdapter
  location: LocationAdapter
  mailComposer: MailComposerAdapter
  network: NetworkAdapter
  PdfPage: PdfPageComponent
  sharing: SharingAdapter
  /** The token and the lockout time: the keychain, or `sessionStorage`. */
  secureStorage: KeyValueStorage
  /** The PIN hash for the offline Unlock screen: the keychain, or memory. */
  pinStorage: KeyValueStorage
  /** Lists and documents: encrypted MMKV, or memory. */
  cacheStorage: KeyValueStorage
  /** Language and appearance, which outlast a sign-out: MMKV, or `localStorage`. */
  preferenceStorage: KeyValueStorage
}
