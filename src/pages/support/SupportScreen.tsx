import { useNavigation } from '@react-navigation/native'
import { ChatCircleDotsIcon } from 'phosphor-react-native/src/icons/ChatCircleDots'
import { ChatsCircleIcon } from 'phosphor-react-native/src/icons/ChatsCircle'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useMeQuery } from '@/api/me'
import { ListRow, Screen, StatusChip } from '@/ui'

import { ContactCard } from './components/ContactCard'
import { FaqList } from './components/FaqList'
import { StaffCard } from './components/StaffCard'

export function SupportScreen(): ReactElement {
  const { t } = useTranslation(['support', 'common'])
  const navigation = useNavigation()
  const me = useMeQuery().data
  const unreadCount = me?.unreadSupportMessageCount ?? 0

  return (
    <Screen isTabScreen largeTitle={t('common:tabs.Support')}>
      {me?.isStaff && <StaffCard />}
      <ContactCard>
        <ListRow
          icon={ChatsCircleIcon}
          title={t('chat.open')}
          description={t('chat.openDescription')}
          trailing={
            unreadCount > 0 ? (
              <StatusChip
                icon={ChatCircleDotsIcon}
                tone="accent"
                label={t('unreadCount', { count: unreadCount })}
              />
            ) : undefined
          }
          onPress={() => navigation.navigate('SupportChat')}
        />
      </ContactCard>
      <FaqList />
    </Screen>
  )
}
