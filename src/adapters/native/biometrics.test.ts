import { phone } from '@dev/testing/nativeLibraries'
import * as LocalAuthentication from 'expo-local-authentication'
import * as SecureStore from 'expo-secure-store'

import { nativeBiometrics } from './biometrics'

const library = jest.mocked(LocalAuthentication)
const { SecurityLevel } = LocalAuthentication

it('reports a phone without a sensor', async () => {
  library.hasHardwareAsync.mockResolvedValueOnce(false)

  expect(await nativeBiometrics.getAvailability()).toBe('no_hardware')
})

it.each([
  [SecurityLevel.NONE, 'not_enrolled'],
  [SecurityLevel.SECRET, 'not_enrolled'],
  [SecurityLevel.BIOMETRIC_WEAK, 'not_enrolled'],
  [SecurityLevel.BIOMETRIC_STRONG, 'available'],
])('reports security level %i as %s', async (level, expected) => {
  library.getEnrolledLevelAsync.mockResolvedValueOnce(level)

  expect(await nativeBiometrics.getAvailability()).toBe(expected)
})

it("never falls back to the phone's passcode", async () => {
  await nativeBiometrics.authenticate({ message: 'Unlock', cancelLabel: 'Use PIN' })

  expect(library.authenticateAsync).toHaveBeenCalledWith(
    expect.objectContaining({ disableDeviceFallback: true, cancelLabel: 'Use PIN' }),
  )
})

it('stores the secret behind authentication', async () => {
  await nativeBiometrics.saveSecret('secret', 'Turn on')

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    expect.any(String),
    'secret',
    expect.objectContaining({ requireAuthentication: true, authenticationPrompt: 'Turn on' }),
  )
})

it('releases the stored secret', async () => {
  await nativeBiometrics.saveSecret('secret', 'Turn on')

  expect(await nativeBiometrics.readSecret('Sign')).toEqual({
    status: 'released',
    secret: 'secret',
  })
})

it('reports the secret as missing after enrollment changed', async () => {
  await nativeBiometrics.saveSecret('secret', 'Turn on')
  phone.keychain.clear()

  expect(await nativeBiometrics.readSecret('Sign')).toEqual({ status: 'missing' })
})

it('reports a cancelled prompt', async () => {
  jest
    .mocked(SecureStore.getItemAsync)
    .mockRejectedValueOnce(new Error('User canceled the operation.'))

  expect(await nativeBiometrics.readSecret('Sign')).toEqual({ status: 'cancelled' })
})
