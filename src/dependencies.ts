import type { QueryClient } from '@tanstack/react-query'
import type { i18n } from 'i18next'
import { createContext, useContext } from 'react'
import { useStore } from 'zustand'

import type { Adapters } from '@/adapters'
import type { ApiClient } from '@/api/client'
import type { QueryPersister } from '@/api/queryPersister'
import type { ConnectionStore } from '@/store/connectionStore'
import type { OfflinePin } from '@/store/offlinePin'
import type { PreferenceState, PreferenceStore } from '@/store/preferenceStore'
import type { SessionState, SessionStore } from '@/store/sessionStore'

/** What an entry point builds with `createDependencies` and hands to `App`. */
export interface Dependencies {
  adapters: Adapters
  api: ApiClient
  connectionStore: ConnectionStore
  i18n: i18n
  offlinePin: OfflinePin
  preferenceStore: PreferenceStore
  queryClient: QueryClient
  queryPersister: QueryPersister
  sessionStore: SessionStore
}

export const DependenciesContext = createContext<Dependencies | null>(null)

export function useDependencies(): Dependencies {
  const dependencies = useContext(DependenciesContext)
  if (!dependencies) throw new Error('useDependencies was called outside DependenciesContext')
  return dependencies
}

export function useAdapters(): Adapters {
  return useDependencies().adapters
}

export function useApi(): ApiClient {
  return useDependencies().api
}

export function useSession<Slice>(selector: (state: SessionState) => Slice): Slice {
  return useStore(useDependencies().sessionStore, selector)
}

export function usePreferences<Slice>(selector: (state: PreferenceState) => Slice): Slice {
  return useStore(useDependencies().preferenceStore, selector)
}

/** Returns false when the device has no network or the last request did not reach the server. */
export function useIsOnline(): boolean {
  return useStore(useDependencies().connectionStore, (state) => state.isOnline)
}
