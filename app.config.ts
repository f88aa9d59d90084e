import type { ExpoConfig } from 'expo/config'

import { version } from './package.json'

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'id.absah.app'
const BUILD_NUMBER = Number(process.env.BUILD_NUMBER ?? 1)

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription:
      'Absah uses the camera to photograph your ID card and take a selfie, to verify your identity.',
    NSFaceIDUsageDescription: 'Absah uses Face ID to unlock the app and confirm your signature.',
    NSLocationWhenInUseUsageDescription:
      "If you allow it, Absah records where you signed in the document's audit trail.",
  },
  id: {
    NSCameraUsageDescription:
      'Absah memakai kamera untuk memotret KTP dan mengambil swafoto, guna memverifikasi identitas Anda.',
    NSFaceIDUsageDescription:
      'Absah memakai Face ID untuk membuka aplikasi dan mengonfirmasi tanda tangan Anda.',
    NSLocationWhenInUseUsageDescription:
      'Jika Anda izinkan, Absah mencatat lokasi penandatanganan di jejak audit dokumen.',
  },
}

/**
 * What the libraries' manifests request and the app never uses. DETECT_SCREEN_CAPTURE must stay:
 * expo-screen-capture registers a callback that needs it at start on Android 14 and later.
 */
const BLOCKED_ANDROID_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_FINE_LOCATION',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WAKE_LOCK',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`)

/** Returns the host whose `/app/` links open the app. A development build needs none. */
function getServerHost(): string | null {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL
  if (!serverUrl) return null
  if (!/^https:\/\/[^/?#]+\/?$/.test(serverUrl)) {
    throw new Error(`EXPO_PUBLIC_SERVER_URL must be an https origin, but is "${serverUrl}"`)
  }
  return new URL(serverUrl).hostname
}

if (!Number.isInteger(BUILD_NUMBER) || BUILD_NUMBER < 1) {
  throw new Error(`BUILD_NUMBER must be a positive integer, but is "${process.env.BUILD_NUMBER}"`)
}
const serverHost = getServerHost()

const config: ExpoConfig = {
  name: 'Absah',
  slug: 'absah',
  scheme: 'absah',
  version,
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  locales: { en: { ios: PERMISSION_TEXTS.en }, id: { ios: PERMISSION_TEXTS.id } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    associatedDomains: serverHost ? [`applinks:${serverHost}`] : undefined,
    infoPlist: {
      ...PERMISSION_TEXTS.en,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#0B5FB0',
    },
    intentFilters: serverHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: serverHost, pathPrefix: '/app/' }],
          },
        ]
      : undefined,
  },
  web: { favicon: './assets/favicon.png', output: 'single' },
  plugins: [
    [
      'expo-camera',
      { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
    ],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    // A right-to-left layout swaps `left` and `right`, which would mirror the fields on a page.
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS), supportsRTL: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#F5F7FA',
        dark: { image: './assets/splash-icon-dark.png', backgroundColor: '#0D131D' },
      },
    ],
    'expo-font',
    'expo-local-authentication',
    'expo-secure-store',
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
  ],
}

export default config
