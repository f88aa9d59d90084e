import { phone } from '@dev/testing/nativeLibraries'
import * as SecureStore from 'expo-secure-store'
import { createMMKV } from 'react-native-mmkv'

import { createEncryptedStorage, createPreferenceStorage, keychainStorage } from './storage'

it('keeps keychain entries out of backups', () => {
  keychainStorage.setItem('token', 'secret')

  expect(SecureStore.setItem).toHaveBeenCalledWith('token', 'secret', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  })
})

it('reads a removed keychain entry as null at once', () => {
  keychainStorage.setItem('token', 'secret')

  keychainStorage.removeItem('token')

  expect(keychainStorage.getItem('token')).toBeNull()
})

it('encrypts the cache with a 32-byte AES-256 key from the keychain', () => {
  createEncryptedStorage()

  const encryptionKey = phone.keychain.get('absah.cache-key')
  expect(encryptionKey).toMatch(/^[\w-]{32}$/)
  expect(createMMKV).toHaveBeenCalledWith({
    id: 'absah.cache',
    encryptionKey,
    encryptionType: 'AES-256',
  })
})

it('reads the cache again after a restart', () => {
  createEncryptedStorage().setItem('list', 'documents')

  expect(createEncryptedStorage().getItem('list')).toBe('documents')
})

it('starts an empty cache when the keychain has lost its key', () => {
  createEncryptedStorage().setItem('list', 'documents')
  phone.keychain.clear()

  expect(createEncryptedStorage().getItem('list')).toBeNull()
})

it('keeps preferences when the keychain is lost', () => {
  createPreferenceStorage().setItem('locale', 'id')
  phone.keychain.clear()

  expect(createPreferenceStorage().getItem('locale')).toBe('id')
})
