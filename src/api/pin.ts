import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { ApiError, hasErrorCode } from '@/core/errors'
import { useDependencies } from '@/dependencies'

import { createClientError } from './failures'
import { ME_QUERY_KEY, useSetMe } from './me'
import { QUERY_ROOTS } from './queryClient'
import { markSessionActive, SESSION_QUERY_KEY } from './session'
import type { PinReset } from './types'

/** On a link slower than this, Unlock checks the PIN on the device. */
const UNLOCK_TIMEOUT_MS = 8000
const PIN_RESET_QUERY_KEY = [QUERY_ROOTS.kyc, 'pin-reset']
// A locked session has no socket, so the steps that wait for the server poll it.
const PIN_RESET_POLL_INTERVALS_MS: Partial<Record<PinReset['step'], number>> = {
  checking: 1500,
  staff_review: 15_000,
}

/** Returns a function that unlocks the app: by the server if it answers, else by the stored hash. */
export function useUnlockWithPin(): (pin: string) => Promise<void> {
  const { t } = useTranslation('pin')
  const { api, connectionStore, i18n, offlinePin, queryClient, sessionStore } = useDependencies()

  async function unlockOnline(pin: string): Promise<void> {
    await api.post('/auth/unlock', { body: { pin }, timeoutMs: UNLOCK_TIMEOUT_MS })
    offlinePin.save(pin)
    markSessionActive(queryClient)
  }

  function unlockOffline(pin: string, connectionError: ApiError): void {
    const { status, ...details } = offlinePin.check(pin)
    if (status === 'unavailable') throw connectionError
    if ('remainingAttemptCount' in details) {
      const message = t('unlock.wrongPin', { count: details.remainingAttemptCount })
      throw new ApiError({ status: null, code: 'wrong_pin', message, details })
    }
    if ('retryAfterSeconds' in details) {
      throw new ApiError({
        status: null,
        code: 'pin_locked',
        message: t('entry.lockedTitle'),
        details,
      })
    }
  }

  return async (pin) => {
    if (connectionStore.getState().isOnline) {
      await unlockOnline(pin).catch((error: unknown) => {
        if (!hasErrorCode(error, 'needs_connection', 'timeout')) throw error
        unlockOffline(pin, error)
      })
    } else {
      unlockOffline(pin, createClientError('needs_connection', null, i18n))
    }
    sessionStore.getState().setAppLocked(false)
  }
}

export function useSetPinMutation(): UseMutationResult<void, Error, string> {
  const { api, offlinePin, sessionStore } = useDependencies()
  const setMe = useSetMe()
  return useMutation({
    async mutationFn(pin) {
      const me = await api.put('/me/pin', { body: { pin } }).catch(async (error: unknown) => {
        // An earlier request may have succeeded without its response arriving.
        if (!hasErrorCode(error, 'pin_already_set')) throw error
        await api.post('/auth/unlock', { body: { pin } })
        return api.get('/me')
      })
      offlinePin.save(pin)
      sessionStore.getState().setAppLocked(false)
      setMe(me)
    },
  })
}

/** Returns a function that rejects with `ApiError` unless the server accepts the PIN. */
export function useCheckPin(): (pin: string) => Promise<unknown> {
  const { api } = useDependencies()
  return (pin) => api.post('/auth/unlock', { body: { pin } })
}

interface PinChange {
  currentPin: string
  newPin: string
}

/** Changes the PIN, which also turns biometrics off. */
export function useChangePinMutation(): UseMutationResult<void, Error, PinChange> {
  const { adapters, api, offlinePin } = useDependencies()
  const setMe = useSetMe()
  return useMutation({
    async mutationFn(body) {
      const me = await api.post('/me/pin/change', { body })
      offlinePin.save(body.newPin)
      await adapters.biometrics.removeSecret()
      setMe(me)
    },
  })
}

export function usePinResetQuery(): UseQueryResult<PinReset> {
  const { api } = useDependencies()
  return useQuery({
    queryKey: PIN_RESET_QUERY_KEY,
    queryFn: ({ signal }) => api.get('/auth/pin-reset', { signal }),
    staleTime: 0,
    refetchInterval: ({ state }) =>
      (state.data && PIN_RESET_POLL_INTERVALS_MS[state.data.step]) ?? false,
  })
}

export interface PinResetActions {
  /** Starts the reset, or resends its code. */
  start(): Promise<PinReset>
  submitCode(code: string): Promise<PinReset>
  complete(pin: string): Promise<void>
}

export function usePinResetActions(): PinResetActions {
  const { adapters, api, offlinePin, queryClient, sessionStore } = useDependencies()

  async function storeReset(request: Promise<PinReset>): Promise<PinReset> {
    const reset = await request
    queryClient.setQueryData(PIN_RESET_QUERY_KEY, reset)
    return reset
  }

  return {
    start: () => storeReset(api.post('/auth/pin-reset')),
    submitCode: (code) => storeReset(api.post('/auth/pin-reset/code', { body: { code } })),
    async complete(pin) {
      await api.post('/auth/pin-reset/complete', { body: { pin } })
      await adapters.biometrics.removeSecret()
      await Promise.all(
        [SESSION_QUERY_KEY, ME_QUERY_KEY].map((queryKey) =>
          queryClient.invalidateQueries({ queryKey }),
        ),
      )
      offlinePin.save(pin)
      sessionStore.getState().setAppLocked(false)
      queryClient.removeQueries({ queryKey: PIN_RESET_QUERY_KEY })
    },
  }
}
