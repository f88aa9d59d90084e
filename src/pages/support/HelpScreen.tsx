import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { ScreenProps } from '@/core/routeTypes'
import { Screen } from '@/ui'

import { ContactCard } from './components/ContactCard'
import { FaqList } from './components/FaqList'

/** Support without the chat, for someone who is signed out or locked out. */
export function HelpScreen({ navigation }: ScreenProps<'Help'>): ReactElement {
  const { t } = useTranslation('common')
  return (
    <Screen title={t('help')} onBack={navigation.goBack}>
      <ContactCard />
      <FaqList />
    </Screen>
  )
}
