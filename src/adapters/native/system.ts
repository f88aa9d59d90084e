import NetInfo from '@react-native-community/netinfo'
import * as Clipboard from 'expo-clipboard'
import { getRandomValues } from 'expo-crypto'
import * as Device from 'expo-device'
import * as Haptics from 'expo-haptics'
import * as Linking from 'expo-linking'
import { getCalendars, getLocales } from 'expo-localization'
import * as MailComposer from 'expo-mail-composer'
import { preventScreenCaptureAsync } from 'expo-screen-capture'
import { AppState, Platform } from 'react-native'
import { v4 as createUuid } from 'uuid'

import {
  type AppStateAdapter,
  type ClipboardAdapter,
  type ConnectivityAdapter,
  createMailtoUrl,
  type DeviceAdapter,
  type HapticsAdapter,
  type LinksAdapter,
  type MailComposerAdapter,
} from '../system'

export const nativeAppState: AppStateAdapter = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active' || state === 'background' ? state : 'inactive'),
    )
    return () => subscription.remove()
  },

  async preventSnapshots() {
    // Android takes its snapshot before JavaScript can draw a cover; only FLAG_SECURE hides it.
    if (Platform.OS === 'android') await preventScreenCaptureAsync()
  },
}

export const nativeConnectivity: ConnectivityAdapter = {
  subscribe(listener) {
    // By default NetInfo polls a Google address to test the connection.
    NetInfo.configure({ reachabilityShouldRun: () => false })
    return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false))
  },
}

export const nativeClipboard: ClipboardAdapter = {
  readText: () => Clipboard.getStringAsync(),
  writeText: async (text) => void (await Clipboard.setStringAsync(text)),
}

export const nativeDevice: DeviceAdapter = {
  getName: () => Device.modelName,
  getLanguageCode: () => getLocales()[0].languageCode,
  getTimeZone: () => getCalendars()[0].timeZone ?? 'Asia/Jakarta',
  // Hermes has no global `crypto` for uuid to use.
  createUuid: () => createUuid({ random: getRandomValues(new Uint8Array(16)) }),
}

export const nativeHaptics: HapticsAdapter = {
  playSelection: () => void Haptics.selectionAsync(),
  playSuccess: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  playError: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
}

export const nativeLinks: LinksAdapter = {
  subscribe(listener) {
    void Linking.getInitialURL().then((url) => url && listener(url))
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url))
    return () => subscription.remove()
  },
  openSettings: () => Linking.openSettings(),
}

export const nativeMailComposer: MailComposerAdapter = {
  async compose(draft) {
    try {
      // iOS's composer needs an Apple Mail account; `mailto:` reaches any other mail app.
      if (await MailComposer.isAvailableAsync()) {
        const { recipient, subject, body } = draft
        await MailComposer.composeAsync({ recipients: [recipient], subject, body })
      } else {
        await Linking.openURL(createMailtoUrl(draft))
      }
      return true
    } catch {
      return false
    }
  },
}
