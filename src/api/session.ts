import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query'

import { useDependencies, useSession } from '@/dependencies'

import { QUERY_ROOTS } from './queryClient'
import type { OtpDelivery, SessionInfo } from './types'

export const SESSION_QUERY_KEY = [QUERY_ROOTS.session]
const SIGN_OUT_TIMEOUT_MS = 5000

export function useSessionQuery(): UseQueryResult<SessionInfo> {
  const { api, offlinePin, sessionStore } = useDependencies()
  return useQuery({
    queryKey: SESSION_QUERY_KEY,
    async queryFn({ signal }) {
      const session = await api.get('/auth/session', { signal })
      sessionStore.getState().setPinLockout(session.pinLockedForSeconds)
      // The server locks a session when the PIN changes on another device.
      if (session.status === 'locked') offlinePin.clear()
      return session
    },
  })
}

/** Whether this is a new session of a user who submitted the identity capture and set no PIN. */
export function useIsLockedWithoutPin(): boolean {
  const session = useSessionQuery().data
  return session?.status === 'locked' && !session.hasPin
}

/** Records that registration or the PIN has made the session active. */
export function markSessionActive(queryClient: QueryClient): void {
  void queryClient.cancelQueries({ queryKey: SESSION_QUERY_KEY }, { revert: false })
  queryClient.setQueryData<SessionInfo>(
    SESSION_QUERY_KEY,
    (session) => session && { ...session, status: 'active', pinLockedForSeconds: null },
  )
}

/** Makes Personal the active account whenever none is. */
export function usePersonalAccountSelection({ isEnabled }: { isEnabled: boolean }): UseQueryResult {
  const { api, sessionStore } = useDependencies()
  const hasActiveAccount = useSession((state) => state.activeAccountId !== null)
  return useQuery({
    queryKey: ['personal-account'],
    enabled: isEnabled && !hasActiveAccount,
    staleTime: 0,
    async queryFn({ signal }) {
      const { accounts } = await api.get('/accounts', { signal })
      const accountId = accounts.find(({ type }) => type === 'personal')?.id ?? null
      sessionStore.getState().setActiveAccountId(accountId)
      return accountId
    },
  })
}

/** Sends a sign-in code to a contact, and remembers it so that code entry survives a restart. */
export function useRequestSignInCodeMutation(): UseMutationResult<OtpDelivery, Error, string> {
  const { api, sessionStore } = useDependencies()
  return useMutation({
    mutationFn: (contact) => api.post('/auth/otp/request', { body: { contact } }),
    onSuccess: (delivery) =>
      sessionStore.getState().setPendingSignIn({ ...delivery, sentAt: Date.now() }),
  })
}

/** Returns a function that starts a session with the code that was sent to `contact`. */
export function useSignIn(): (contact: string, code: string) => Promise<void> {
  const { adapters, api, sessionStore } = useDependencies()
  return async (contact, code) => {
    const deviceName = adapters.device.getName() ?? undefined
    const { token } = await api.post('/auth/otp/verify', { body: { contact, code, deviceName } })
    sessionStore.getState().signIn(token)
  }
}

/** Ends the session. The device forgets it and erases its data even when the server is unreachable. */
export function useSignOutMutation(): UseMutationResult<void, Error, void> {
  const { api, sessionStore } = useDependencies()
  return useMutation({
    async mutationFn() {
      await api.post('/auth/sign-out', { timeoutMs: SIGN_OUT_TIMEOUT_MS }).catch(() => undefined)
      sessionStore.getState().signOut()
    },
  })
}
