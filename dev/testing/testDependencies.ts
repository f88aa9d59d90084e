import { ME_QUERY_KEY } from '@/api/me'
import type { Me } from '@/api/types'
import type { Locale } from '@/core/localization'
import { createDependencies } from '@/createDependencies'

import { buildAccount, buildMe, PERSONAL_ACCOUNT_ID } from './builders'
import { createFakeAdapters, type FakeAdapters } from './fakeAdapters'
import { FakeApi, type FakeRoutes } from './FakeApi'

export interface TestOptions {
  routes?: FakeRoutes
  /** The signed-in user, by default `buildMe()`; null for nobody. */
  me?: Me | null
  isOnline?: boolean
  locale?: Locale
  /** Changes the mocks before anything uses them. */
  configureAdapters?: (adapters: FakeAdapters) => void
}

/** Creates the routes that the app calls for every signed-in user. */
export function createSessionRoutes(me: Me): FakeRoutes {
  return {
    'GET /health': null,
    'GET /auth/session': {
      status: 'active',
      contact: me.email,
      hasPin: me.hasPin,
      pinLockedForSeconds: null,
    },
    'GET /me': me,
    'GET /accounts': { accounts: [buildAccount()], invitations: [] },
  }
}

/** Builds the app's real stores and clients on fake adapters and a fake API. */
export function createTestDependencies(options: TestOptions = {}) {
  const { me = buildMe(), isOnline = true, locale = 'en' } = options
  const api = new FakeApi({ ...(me && createSessionRoutes(me)), ...options.routes })
  const adapters = createFakeAdapters(api)
  options.configureAdapters?.(adapters)

  const dependencies = createDependencies({ apiUrl: 'https://absah.test', adapters })
  dependencies.preferenceStore.getState().setLocale(locale)
  // A pending garbage-collection timer would keep Jest from exiting.
  const defaultOptions = dependencies.queryClient.getDefaultOptions()
  dependencies.queryClient.setDefaultOptions({
    ...defaultOptions,
    mutations: { ...defaultOptions.mutations, gcTime: Infinity },
  })
  if (me) {
    const session = dependencies.sessionStore.getState()
    session.signIn('test-token')
    session.setActiveAccountId(PERSONAL_ACCOUNT_ID)
    session.setPinLockout(me.pinLockedForSeconds)
    dependencies.queryClient.setQueryData(ME_QUERY_KEY, me)
    adapters.files.removeAll.mockClear()
    adapters.biometrics.removeSecret.mockClear()
  }

  /** Cuts or restores the network. Wrap it in `act` after rendering. */
  function setOnline(isReachable: boolean) {
    api.isReachable = isReachable
    dependencies.connectionStore.setState({ isOnline: isReachable })
  }
  setOnline(isOnline)

  return { adapters, api, dependencies, setOnline }
}
