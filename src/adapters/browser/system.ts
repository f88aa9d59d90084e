import * as Device from 'expo-device'
import type { i18n } from 'i18next'
import { v4 as createUuid } from 'uuid'

import type { BiometricsAdapter } from '../biometrics'
import { MAX_LOCATION_AGE_MS, waitForCoordinates } from '../location'
import {
  type AppStateAdapter,
  type ClipboardAdapter,
  type ConnectivityAdapter,
  createMailtoUrl,
  type DeviceAdapter,
  type HapticsAdapter,
  type LinksAdapter,
  type LocationAdapter,
  type MailComposerAdapter,
  type Unsubscribe,
} from '../system'

function listenToEvents(target: EventTarget, types: string[], listener: () => void): Unsubscribe {
  const controller = new AbortController()
  for (const type of types) target.addEventListener(type, listener, { signal: controller.signal })
  return () => controller.abort()
}

/** Keeps `<html lang>` equal to the app's language, for screen readers. */
export function followDocumentLanguage(translator: i18n): void {
  document.documentElement.lang = translator.language
  translator.on('languageChanged', (language) => (document.documentElement.lang = language))
}

export const browserAppState: AppStateAdapter = {
  subscribe: (listener) =>
    listenToEvents(document, ['visibilitychange'], () =>
      listener(document.visibilityState === 'visible' ? 'active' : 'background'),
    ),
  preventSnapshots: async () => undefined,
}

export const browserConnectivity: ConnectivityAdapter = {
  subscribe: (listener) =>
    listenToEvents(window, ['online', 'offline'], () => listener(navigator.onLine)),
}

export const browserClipboard: ClipboardAdapter = {
  readText: async () => navigator.clipboard.readText(),
  writeText: async (text) => navigator.clipboard.writeText(text),
}

export const browserDevice: DeviceAdapter = {
  getName: () => (Device.osName ? `Browser (${Device.osName})` : 'Browser'),
  getLanguageCode: () => navigator.language.split('-')[0] ?? null,
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  createUuid: () => createUuid(),
}

export const browserLinks: LinksAdapter = {
  subscribe(listener) {
    listener(location.href)
    // Keeps an invitation's token out of the history, and a reload from opening the link again.
    history.replaceState(null, '', '/')
    return () => undefined
  },
  openSettings: null,
}

export const browserLocation: LocationAdapter = {
  getCoordinates: () =>
    waitForCoordinates(
      new Promise<GeolocationPosition>((resolve, reject) =>
        navigator.geolocation.getCurrentPosition(resolve, reject, {
          maximumAge: MAX_LOCATION_AGE_MS,
        }),
      ),
    ),
}

export const browserMailComposer: MailComposerAdapter = {
  async compose(draft) {
    location.assign(createMailtoUrl(draft))
    return true
  },
}

export const unavailableBiometrics: BiometricsAdapter = {
  getAvailability: async () => 'no_hardware',
  authenticate: async () => false,
  saveSecret: () => Promise.reject(new Error('The browser has no biometric storage')),
  readSecret: async () => ({ status: 'missing' }),
  removeSecret: async () => undefined,
}

export const unavailableHaptics: HapticsAdapter = {
  playSelection: () => undefined,
  playSuccess: () => undefined,
  playError: () => undefined,
}
