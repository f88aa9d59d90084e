import { pbkdf2 } from '@noble/hashes/pbkdf2.js'
import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex } from '@noble/hashes/utils.js'

import type { KeyValueStorage } from '@/adapters/storage'

const STORAGE_KEY = 'absah.pin'
const ATTEMPT_COUNT_PER_LOCKOUT = 5
/** As on the server: the first lockouts since the last correct PIN, and every later one. */
const FIRST_LOCKOUT_SECONDS = [30 * 60, 2 * 3600, 8 * 3600]
const MAX_LOCKOUT_SECONDS = 24 * 3600
// No iteration count protects six digits from an offline search, so the keychain is the defense.
// Hermes has no JIT, and each unlock waits for the hash on the JavaScript thread.
const ITERATION_COUNT = 128

interface PinRecord {
  salt: string
  hash: string
  failureCount: number
  lockedUntil: number
}

export type OfflinePinResult =
  | { status: 'correct' }
  | { status: 'wrong'; remainingAttemptCount: number }
  | { status: 'locked'; retryAfterSeconds: number }
  | { status: 'unavailable' }

/** Checks the PIN on the Unlock screen while the server is unreachable. It authorizes no request. */
export interface OfflinePin {
  /** Stores the hash of a PIN that the server accepted. */
  save(pin: string): void
  check(pin: string): OfflinePinResult
  clear(): void
}

function hashPin(pin: string, salt: string): string {
  return bytesToHex(pbkdf2(sha256, pin, salt, { c: ITERATION_COUNT }))
}

export function createOfflinePin(storage: KeyValueStorage, createSalt: () => string): OfflinePin {
  function writeRecord(record: PinRecord): void {
    storage.setItem(STORAGE_KEY, JSON.stringify(record))
  }

  return {
    save(pin) {
      const salt = createSalt()
      writeRecord({ salt, hash: hashPin(pin, salt), failureCount: 0, lockedUntil: 0 })
    },

    check(pin) {
      const json = storage.getItem(STORAGE_KEY)
      if (json === null) return { status: 'unavailable' }
      const record = JSON.parse(json) as PinRecord
      const now = Date.now()
      if (record.lockedUntil > now) {
        return { status: 'locked', retryAfterSeconds: Math.ceil((record.lockedUntil - now) / 1000) }
      }
      if (hashPin(pin, record.salt) === record.hash) {
        writeRecord({ ...record, failureCount: 0 })
        return { status: 'correct' }
      }
      const failureCount = record.failureCount + 1
      const countSinceLockout = failureCount % ATTEMPT_COUNT_PER_LOCKOUT
      if (countSinceLockout === 0) {
        const lockoutIndex = failureCount / ATTEMPT_COUNT_PER_LOCKOUT - 1
        const retryAfterSeconds = FIRST_LOCKOUT_SECONDS[lockoutIndex] ?? MAX_LOCKOUT_SECONDS
        writeRecord({ ...record, failureCount, lockedUntil: now + retryAfterSeconds * 1000 })
        return { status: 'locked', retryAfterSeconds }
      }
      writeRecord({ ...record, failureCount })
      return {
        status: 'wrong',
        remainingAttemptCount: ATTEMPT_COUNT_PER_LOCKOUT - countSinceLockout,
      }
    },

    clear: () => storage.removeItem(STORAGE_KEY),
  }
}
