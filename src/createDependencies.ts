import type { Adapters } from '@/adapters'
import { createApiClient } from '@/api/client'
import { createQueryClient, QUERY_ROOTS } from '@/api/queryClient'
import { createQueryPersister } from '@/api/queryPersister'
import { createI18n } from '@/core/localization'
import type { Dependencies } from '@/dependencies'
import { createConnectionStore } from '@/store/connectionStore'
import { createOfflinePin } from '@/store/offlinePin'
import { createPreferenceStore } from '@/store/preferenceStore'
import { createSessionStore } from '@/store/sessionStore'

interface Options {
  /** The server's address, without a trailing slash. */
  apiUrl: string
  adapters: Adapters
}

/** Builds the stores and clients, restoring what the device kept from the last start. */
export function createDependencies({ apiUrl, adapters }: Options): Dependencies {
  const sessionStore = createSessionStore(adapters.secureStorage)
  const preferenceStore = createPreferenceStore(
    adapters.preferenceStorage,
    adapters.device.getLanguageCode(),
  )
  const connectionStore = createConnectionStore()
  const queryClient = createQueryClient()
  const i18n = createI18n(preferenceStore.getState().locale)
  const dependencies: Dependencies = {
    adapters,
    api: createApiClient({
      baseUrl: apiUrl,
      adapters,
      connectionStore,
      i18n,
      sessionStore,
      onSessionLocked: () =>
        void queryClient.invalidateQueries({ queryKey: [QUERY_ROOTS.session] }),
    }),
    connectionStore,
    i18n,
    offlinePin: createOfflinePin(adapters.pinStorage, adapters.device.createUuid),
    preferenceStore,
    queryClient,
    queryPersister: createQueryPersister(queryClient, adapters.cacheStorage),
    sessionStore,
  }

  preferenceStore.subscribe(({ locale }, previous) => {
    if (locale === previous.locale) return
    void i18n.changeLanguage(locale)
    // Responses hold text in the language that they were requested in.
    void queryClient.invalidateQueries({
      predicate: ({ queryKey }) => queryKey[0] !== QUERY_ROOTS.files,
    })
  })
  sessionStore.subscribe(({ token, activeAccountId }, previous) => {
    if (token !== previous.token) eraseUserData(dependencies)
    // The active account becomes null when the server says that the user is no longer a member.
    else if (activeAccountId === null && previous.activeAccountId !== null) {
      queryClient.removeQueries({
        predicate: ({ queryKey }) => queryKey.includes(previous.activeAccountId),
      })
    }
  })
  return dependencies
}

function eraseUserData({ adapters, offlinePin, queryClient, queryPersister }: Dependencies): void {
  queryClient.clear()
  queryPersister.clear()
  offlinePin.clear()
  void adapters.biometrics.removeSecret()
  adapters.files.removeAll()
}
