import { createStore, type StoreApi } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

import type { KeyValueStorage } from '@/adapters/storage'
import { type Locale, selectLocale } from '@/core/localization'

export type Appearance = 'system' | 'light' | 'dark'

export interface PreferenceState {
  locale: Locale
  appearance: Appearance
  setLocale: (locale: Locale) => void
  setAppearance: (appearance: Appearance) => void
}

export type PreferenceStore = StoreApi<PreferenceState>

/** Creates the store. `deviceLanguageCode` decides the locale until the user chooses one. */
export function createPreferenceStore(
  storage: KeyValueStorage,
  deviceLanguageCode: string | null,
): PreferenceStore {
  return createStore<PreferenceState>()(
    persist(
      (set) => ({
        locale: selectLocale(deviceLanguageCode),
        appearance: 'system',
        setLocale: (locale) => set({ locale }),
        setAppearance: (appearance) => set({ appearance }),
      }),
      { name: 'absah.preferences', storage: createJSONStorage(() => storage) },
    ),
  )
}
