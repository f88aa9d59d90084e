import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useOwnConversation } from '@/api/support'
import { ChatScreen } from '@/components/chat/ChatScreen'

export function SupportChatScreen(): ReactElement {
  const { t } = useTranslation('support')
  const conversation = useOwnConversation()
  return (
    <ChatScreen
      title={t('chat.title')}
      subtitle={t('availability.title')}
      conversation={conversation}
      isStaff={false}
    />
  )
}
