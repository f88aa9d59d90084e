import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { usePreferences } from '@/dependencies'
import { Chip } from '@/ui'

export function LanguageButton(): ReactElement {
  const { t } = useTranslation('signIn')
  const locale = usePreferences((state) => state.locale)
  const setLocale = usePreferences((state) => state.setLocale)
  return (
    <Chip
      icon={GlobeIcon}
      label={locale.toUpperCase()}
      accessibilityLabel={t('welcome.switchLanguage')}
      onPress={() => setLocale(locale === 'id' ? 'en' : 'id')}
    />
  )
}
