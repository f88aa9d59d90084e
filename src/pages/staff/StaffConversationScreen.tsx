import type { ReactElement } from 'react'

import { useStaffConversation } from '@/api/support'
import { ChatScreen } from '@/components/chat/ChatScreen'
import type { ScreenProps } from '@/core/routeTypes'

export function StaffConversationScreen({ route }: ScreenProps<'StaffConversation'>): ReactElement {
  const conversation = useStaffConversation(route.params.userId)
  return <ChatScreen title={route.params.userName} conversation={conversation} isStaff />
}
