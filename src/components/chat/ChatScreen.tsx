import { useIsFocused, useNavigation } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import { useMutation } from '@tanstack/react-query'
import { ChatsCircleIcon } from 'phosphor-react-native/src/icons/ChatsCircle'
import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import type { Conversation } from '@/api/support'
import { EmptyState, Screen, Skeleton } from '@/ui'

import { QueryListStates } from '../QueryListStates'
import { MessageBubble } from './MessageBubble'
import { MessageComposer } from './MessageComposer'

const STICK_TO_BOTTOM = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.5 }

const MESSAGES_SKELETON = (
  <>
    <Skeleton className="h-16 w-3/5 self-end rounded-3xl" />
    <Skeleton className="h-11 w-1/2 rounded-3xl" />
    <Skeleton className="h-20 w-3/4 rounded-3xl" />
  </>
)

interface ChatScreenProps {
  title: string
  subtitle?: string
  conversation: Conversation
  /** Whether the reader answers as staff. */
  isStaff: boolean
}

export function ChatScreen({
  title,
  subtitle,
  conversation,
  isStaff,
}: ChatScreenProps): ReactElement {
  const { t } = useTranslation('support')
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const messages = conversation.query.data
  const lastReceivedId = messages?.findLast((message) => message.isFromStaff !== isStaff)?.id
  const { mutate: markRead } = useMutation({ mutationFn: () => conversation.markRead() })

  useEffect(() => {
    if (isFocused && lastReceivedId) markRead()
  }, [isFocused, lastReceivedId, markRead])

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      onBack={navigation.goBack}
      isScrollable={false}
      footer={<MessageComposer conversation={conversation} />}
    >
      <QueryListStates query={conversation.query} skeleton={MESSAGES_SKELETON} />
      {messages?.length === 0 && (
        <EmptyState
          icon={ChatsCircleIcon}
          title={t('chat.emptyTitle')}
          message={t('chat.emptyMessage')}
        />
      )}
      {messages && messages.length > 0 && (
        <FlashList
          role="log"
          tabIndex={0}
          aria-label={title}
          data={messages}
          keyExtractor={(message) => message.id}
          renderItem={({ item }) => (
            <MessageBubble message={item} isOwnSide={item.isFromStaff === isStaff} />
          )}
          maintainVisibleContentPosition={STICK_TO_BOTTOM}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
        />
      )}
    </Screen>
  )
}
