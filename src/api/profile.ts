import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query'
import { useEffect } from 'react'

import { useApi, useDependencies, useIsOnline, usePreferences } from '@/dependencies'

import { ME_QUERY_KEY, useSetMe } from './me'
import { QUERY_ROOTS } from './queryClient'
import type { DeviceSession, Me, OtpDelivery, RevocationReason } from './types'

const DEVICES_QUERY_KEY = [QUERY_ROOTS.me, 'devices']
const EXPORT_CACHE_KEY = 'personal-data'

export function useDeviceListQuery(): UseQueryResult<DeviceSession[]> {
  const api = useApi()
  return useQuery({
    queryKey: DEVICES_QUERY_KEY,
    queryFn: ({ signal }) => api.get('/me/sessions', { signal }),
    staleTime: 0,
  })
}

/** Each command updates the cache before it resolves, and rejects with `ApiError`. */
interface ProfileCommands {
  signOutDevice(sessionId: string): Promise<void>
  requestContactCode(contact: string, pin: string): Promise<OtpDelivery>
  verifyContact(contact: string, code: string): Promise<void>
  removeContact(contact: string, pin: string): Promise<void>
  revokeCertificate(reason: RevocationReason, pin: string): Promise<void>
  /** Resolves to true when the saved copy is known to exist. */
  exportData(): Promise<boolean>
  /** Also signs this device out. */
  deleteAccount(pin: string): Promise<void>
}

export function useProfileCommands(): ProfileCommands {
  const { adapters, api, sessionStore } = useDependencies()
  const queryClient = useQueryClient()
  const setMe = useSetMe()

  return {
    async signOutDevice(id) {
      await api.delete('/me/sessions/{id}', { path: { id } })
      await queryClient.invalidateQueries({ queryKey: DEVICES_QUERY_KEY })
    },
    requestContactCode: (contact, pin) => api.post('/me/contacts', { body: { contact, pin } }),
    async verifyContact(contact, code) {
      setMe(await api.post('/me/contacts/verify', { body: { contact, code } }))
      // Documents that were sent to this contact are now the user's.
      for (const root of [QUERY_ROOTS.accounts, QUERY_ROOTS.documents, QUERY_ROOTS.invitation]) {
        void queryClient.invalidateQueries({ queryKey: [root] })
      }
    },
    async removeContact(contact, pin) {
      setMe(await api.post('/me/contacts/remove', { body: { contact, pin } }))
    },
    async revokeCertificate(reason, pin) {
      await api.post('/certificate/revoke', { body: { reason, pin } })
      // A revoked certificate also turns off Sign and Send on every document.
      void queryClient.invalidateQueries({ queryKey: [QUERY_ROOTS.documents] })
      await queryClient.invalidateQueries({ queryKey: ME_QUERY_KEY })
    },
    async exportData() {
      const file = await api.download('/me/export', {
        cacheKey: EXPORT_CACHE_KEY,
        fileName: 'absah-data.json',
      })
      return adapters.sharing.save(file, 'application/json')
    },
    async deleteAccount(pin) {
      await api.post('/me/delete', { body: { pin } })
      sessionStore.getState().signOut()
    },
  }
}

/** Tells the server the app's language, which its notifications follow. */
export function useLocaleSync(): void {
  const api = useApi()
  const queryClient = useQueryClient()
  const setMe = useSetMe()
  const locale = usePreferences((state) => state.locale)
  const isOnline = useIsOnline()

  useEffect(() => {
    if (!isOnline || queryClient.getQueryData<Me>(ME_QUERY_KEY)?.locale === locale) return
    // After a failure, the next reconnection or start tries again.
    api.patch('/me', { body: { locale } }).then(setMe, () => undefined)
  }, [api, isOnline, locale, queryClient, setMe])
}
