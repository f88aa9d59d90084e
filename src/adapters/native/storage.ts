import { getRandomValues } from 'expo-crypto'
import * as SecureStore from 'expo-secure-store'
import { createMMKV, deleteMMKV, type MMKV } from 'react-native-mmkv'

import type { KeyValueStorage } from '../storage'

const CACHE_ID = 'absah.cache'
const CACHE_KEY_NAME = 'absah.cache-key'
const CACHE_KEY_LENGTH = 32
// MMKV takes the key as text of at most 32 bytes. 64 symbols give 192 bits without modulo bias.
const CACHE_KEY_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_'

// A request that finishes just after the screen locks still writes. No backup holds these entries.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

/**
 * Opens the keychain. iOS keeps its entries when the app is deleted, so an entry counts only while
 * its key is in an MMKV index, which is deleted with the app.
 */
export function createKeychainStorage(): KeyValueStorage {
  const keyIndex = createMMKV({ id: 'absah.keychain-index' })
  return {
    getItem(key) {
      if (!keyIndex.contains(key)) return null
      try {
        return SecureStore.getItem(key, KEYCHAIN_OPTIONS)
      } catch {
        // Android throws when its keystore cannot decrypt an entry, which would end every launch.
        return null
      }
    },
    setItem(key, value) {
      SecureStore.setItem(key, value, KEYCHAIN_OPTIONS)
      keyIndex.set(key, true)
    },
    removeItem(key) {
      keyIndex.remove(key)
      // SecureStore deletes only asynchronously, which could erase a value written afterwards.
      SecureStore.setItem(key, '', KEYCHAIN_OPTIONS)
    },
  }
}

function wrapMmkv(mmkv: MMKV): KeyValueStorage {
  return {
    getItem: (key) => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.set(key, value),
    removeItem(key) {
      mmkv.remove(key)
      // MMKV appends, so the removed value stays in the file until it is trimmed.
      mmkv.trim()
    },
  }
}

function createCacheKey(keychain: KeyValueStorage): string {
  // A file restored from a backup was encrypted with a key that did not come with it.
  deleteMMKV(CACHE_ID)
  const bytes = getRandomValues(new Uint8Array(CACHE_KEY_LENGTH))
  const key = Array.from(bytes, (byte) => CACHE_KEY_ALPHABET[byte % 64]).join('')
  keychain.setItem(CACHE_KEY_NAME, key)
  return key
}

/** Opens the AES-256 cache, whose key is in `keychain`. */
export function createEncryptedStorage(keychain: KeyValueStorage): KeyValueStorage {
  const encryptionKey = keychain.getItem(CACHE_KEY_NAME) ?? createCacheKey(keychain)
  return wrapMmkv(createMMKV({ id: CACHE_ID, encryptionKey, encryptionType: 'AES-256' }))
}

export function createPreferenceStorage(): KeyValueStorage {
  return wrapMmkv(createMMKV({ id: 'absah.preferences' }))
}
