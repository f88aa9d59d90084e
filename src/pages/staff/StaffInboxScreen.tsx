import { ChatCircleDotsIcon } from 'phosphor-react-native/src/icons/ChatCircleDots'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useStaffInboxQuery } from '@/api/support'
import type { ScreenProps } from '@/core/routeTypes'

import { QueueScreen } from './components/QueueScreen'

export function StaffInboxScreen({ navigation }: ScreenProps<'StaffInbox'>): ReactElement {
  const { t } = useTranslation(['staff', 'support'])
  const query = useStaffInboxQuery()
  return (
    <QueueScreen
      title={t('inbox.title')}
      emptyTitle={t('inbox.emptyTitle')}
      emptyMessage={t('inbox.emptyMessage')}
      query={query}
      describeItem={({ userId, userName, lastMessage, unreadCount }) => ({
        userName,
        description: lastMessage.isFromStaff
          ? `${lastMessage.authorName}: ${lastMessage.body}`
          : lastMessage.body,
        time: lastMessage.createdAt,
        status:
          unreadCount > 0
            ? {
                icon: ChatCircleDotsIcon,
                tone: 'accent',
                label: t('support:unreadCount', { count: unreadCount }),
              }
            : null,
        onPress: () => navigation.navigate('StaffConversation', { userId, userName }),
      })}
    />
  )
}
