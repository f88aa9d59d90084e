import * as LocalAuthentication from 'expo-local-authentication'
import * as SecureStore from 'expo-secure-store'

import type { BiometricsAdapter } from '../biometrics'

const SECRET_KEY = 'absah.biometric-secret'
// Android needs a separate keychain service for entries that require authentication.
const SECRET_OPTIONS = {
  keychainService: 'absah.biometrics',
  keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  requireAuthentication: true,
}

export const nativeBiometrics: BiometricsAdapter = {
  async getAvailability() {
    if (!(await LocalAuthentication.hasHardwareAsync())) return 'no_hardware'
    // Android's keystore accepts only class 3 sensors, which excludes most face unlock.
    const level = await LocalAuthentication.getEnrolledLevelAsync()
    return level === LocalAuthentication.SecurityLevel.BIOMETRIC_STRONG
      ? 'available'
      : 'not_enrolled'
  },

  async authenticate({ message, cancelLabel }) {
    const result = await LocalAuthentication.authenticateAsync({
      promptMessage: message,
      cancelLabel,
      // The fallback is Absah's PIN, never the phone's passcode. An empty label hides iOS's button.
      disableDeviceFallback: true,
      fallbackLabel: '',
      biometricsSecurityLevel: 'strong',
    })
    return result.success
  },

  saveSecret: (secret, authenticationPrompt) =>
    SecureStore.setItemAsync(SECRET_KEY, secret, { ...SECRET_OPTIONS, authenticationPrompt }),

  async readSecret(authenticationPrompt) {
    try {
      const options = { ...SECRET_OPTIONS, authenticationPrompt }
      const secret = await SecureStore.getItemAsync(SECRET_KEY, options)
      return secret === null ? { status: 'missing' } : { status: 'released', secret }
    } catch {
      // A cancelled prompt and a sensor lockout both reject, and neither erases the secret.
      return { status: 'cancelled' }
    }
  },

  removeSecret: () => SecureStore.deleteItemAsync(SECRET_KEY, SECRET_OPTIONS),
}
