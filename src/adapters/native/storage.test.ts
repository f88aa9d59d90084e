import { phone } from '@dev/testing/nativeLibraries'
import * as SecureStore from 'expo-secure-store'
import { createMMKV } from 'react-native-mmkv'

import { createEncryptedStorage, createKeychainStorage, createPreferenceStorage } from './storage'

const openCache = () => createEncryptedStorage(createKeychainStorage())

it('keeps keychain entries out of backups', () => {
  createKeychainStorage().setItem('token', 'secret')

  expect(SecureStore.setItem).toHaveBeenCalledWith('token', 'secret', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  })
})

it('reads a removed keychain entry as null at once', () => {
  createKeychainStorage().setItem('token', 'secret')

  createKeychainStorage().removeItem('token')

  expect(createKeychainStorage().getItem('token')).toBeNull()
})

it('ignores a keychain entry that an earlier installation left', () => {
  createKeychainStorage().setItem('token', 'secret')

  phone.mmkvFiles.clear()

  expect(createKeychainStorage().getItem('token')).toBeNull()
})

it('starts an empty cache when the keystore cannot decrypt its key', () => {
  openCache().setItem('list', 'documents')
  jest.mocked(SecureStore.getItem).mockImplementationOnce(() => {
    throw new Error('Could not decrypt the value')
  })

  expect(openCache().getItem('list')).toBeNull()
})

it('encrypts the cache with a 32-byte AES-256 key from the keychain', () => {
  openCache()

  const encryptionKey = phone.keychain.get('absah.cache-key')
  expect(encryptionKey).toMatch(/^[\w-]{32}$/)
  expect(createMMKV).toHaveBeenCalledWith({
    id: 'absah.cache',
    encryptionKey,
    encryptionType: 'AES-256',
  })
})

it('reads the cache again after a restart', () => {
  openCache().setItem('list', 'documents')

  expect(openCache().getItem('list')).toBe('documents')
})

it('starts an empty cache when the keychain has lost its key', () => {
  openCache().setItem('list', 'documents')
  phone.keychain.clear()

  expect(openCache().getItem('list')).toBeNull()
})

it('keeps preferences when the keychain is lost', () => {
  createPreferenceStorage().setItem('locale', 'id')
  phone.keychain.clear()

  expect(createPreferenceStorage().getItem('locale')).toBe('id')
})
