import { createInstance, type i18n } from 'i18next'

import * as en from './en'
import * as id from './id'

export type Locale = 'id' | 'en'

/**
 * Both languages have the same keys, or this does not compile. That includes `_one` in Indonesian:
 * Hermes has no `Intl.PluralRules`, so i18next applies the English plural rule there.
 */
const resources: Record<Locale, Translation<typeof en>> = { en, id }

type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>
}

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common'
    resources: typeof en
  }
}

/** Chooses the locale for a device's language. Older Android versions call Indonesian `in`. */
export function selectLocale(languageCode: string | null): Locale {
  return languageCode === 'id' || languageCode === 'in' ? 'id' : 'en'
}

export function createI18n(locale: Locale): i18n {
  const instance = createInstance()
  void instance.init({
    resources,
    lng: locale,
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text, so escaping would show entities.
    interpolation: { escapeValue: false },
  })
  return instance
}
