import type { AppStateAdapter, Unsubscribe } from '@/adapters/system'

import type { SessionStore } from './sessionStore'

const APP_LOCK_TIMEOUT_MS = 5 * 60 * 1000

/** Locks the app when it returns to the foreground after `APP_LOCK_TIMEOUT_MS` or more. */
export function watchAppLock(appState: AppStateAdapter, sessionStore: SessionStore): Unsubscribe {
  let leftAt: number | null = null
  return appState.subscribe((visibility) => {
    if (visibility !== 'active') {
      leftAt ??= Date.now()
      return
    }
    const awayMs = leftAt === null ? 0 : Date.now() - leftAt
    leftAt = null
    // A negative duration means that the clock was set back, perhaps to avoid the lock.
    if (awayMs >= APP_LOCK_TIMEOUT_MS || awayMs < 0) sessionStore.getState().setAppLocked(true)
  })
}
