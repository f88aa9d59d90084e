import { createStore, type StoreApi } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

import type { KeyValueStorage } from '@/adapters/storage'
import type { AppLink } from '@/core/appLinks'

/** A sign-in code that was sent and not yet entered. */
export interface PendingSignIn {
  contact: string
  channel: 'email' | 'sms'
  expiresInSeconds: number
  resendInSeconds: number
  /** Milliseconds since the epoch. */
  sentAt: number
}

type OnboardingStep = 'identity_capture' | 'set_pin'

interface PersistedSession {
  token: string | null
  /** Sent as `X-Account-Id`. Null until the Personal account is known, before Home shows. */
  activeAccountId: string | null
  /** When the PIN lockout ends, in milliseconds since the epoch. */
  signingLockedUntil: number | null
  /** The user left Identity Capture during onboarding, with or without a check. */
  hasLeftIdentityCapture: boolean
  pendingSignIn: PendingSignIn | null
  /** A link that opens once the user has signed in and unlocked. */
  pendingLink: AppLink | null
}

export interface SessionState extends PersistedSession {
  /** The device shows Unlock. True at every cold start. */
  isAppLocked: boolean
  /** Keeps a step that the server counts as finished on screen, for its result or its offer. */
  onboardingStep: OnboardingStep | null
  signIn: (token: string) => void
  /** Forgets the session on this device, which also erases the cache, files and secrets. */
  signOut: () => void
  setActiveAccountId: (accountId: string | null) => void
  setAppLocked: (isAppLocked: boolean) => void
  /** Starts the lockout countdown; null ends it. */
  setPinLockout: (remainingSeconds: number | null) => void
  openOnboardingStep: (step: OnboardingStep | null) => void
  closeIdentityCapture: () => void
  setPendingSignIn: (pendingSignIn: PendingSignIn | null) => void
  setPendingLink: (pendingLink: AppLink | null) => void
}

export type SessionStore = StoreApi<SessionState>

export const SESSION_STORAGE_KEY = 'absah.session'

const SIGNED_OUT = {
  token: null,
  activeAccountId: null,
  signingLockedUntil: null,
  hasLeftIdentityCapture: false,
  onboardingStep: null,
  pendingSignIn: null,
} satisfies Partial<SessionState>

export function createSessionStore(secureStorage: KeyValueStorage): SessionStore {
  return createStore<SessionState>()(
    persist(
      (set) => ({
        ...SIGNED_OUT,
        pendingLink: null,
        isAppLocked: true,
        signIn: (token) => set({ ...SIGNED_OUT, token, isAppLocked: false }),
        signOut: () => set({ ...SIGNED_OUT, isAppLocked: true }),
        setActiveAccountId: (activeAccountId) => set({ activeAccountId }),
        setAppLocked: (isAppLocked) => set({ isAppLocked }),
        setPinLockout: (remainingSeconds) =>
          set({
            signingLockedUntil: remainingSeconds ? Date.now() + remainingSeconds * 1000 : null,
          }),
        openOnboardingStep: (onboardingStep) => set({ onboardingStep }),
        closeIdentityCapture: () => set({ hasLeftIdentityCapture: true, onboardingStep: null }),
        setPendingSignIn: (pendingSignIn) => set({ pendingSignIn }),
        setPendingLink: (pendingLink) => set({ pendingLink }),
      }),
      {
        name: SESSION_STORAGE_KEY,
        storage: createJSONStorage(() => secureStorage),
        partialize: (state): PersistedSession => ({
          token: state.token,
          activeAccountId: state.activeAccountId,
          signingLockedUntil: state.signingLockedUntil,
          hasLeftIdentityCapture: state.hasLeftIdentityCapture,
          pendingSignIn: state.pendingSignIn,
          pendingLink: state.pendingLink,
        }),
      },
    ),
  )
}
