import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query'

import { useApi } from '@/dependencies'

import { QUERY_ROOTS } from './queryClient'
import type { SupportConversation, SupportMessage } from './types'

const INBOX_QUERY_KEY = [QUERY_ROOTS.staff, 'conversations']

/** One conversation, from the user's side or from the staff's. */
export interface Conversation {
  query: UseQueryResult<SupportMessage[]>
  /** Calls with the same `messageId` store one message. */
  sendMessage(body: string, messageId: string): Promise<void>
  markRead(): Promise<void>
}

interface ConversationRoutes {
  queryKey: string[]
  /** The query that holds this side's unread count. */
  unreadQueryKey: string[]
  listMessages(signal: AbortSignal): Promise<SupportMessage[]>
  postMessage(body: { body: string; messageId: string }): Promise<SupportMessage>
  postRead(): Promise<void>
}

function useConversation(routes: ConversationRoutes): Conversation {
  const queryClient = useQueryClient()
  const { queryKey, unreadQueryKey } = routes
  const query = useQuery({
    queryKey,
    queryFn: ({ signal }) => routes.listMessages(signal),
    staleTime: 0,
  })

  return {
    query,
    async sendMessage(body, messageId) {
      const message = await routes.postMessage({ body, messageId })
      queryClient.setQueryData<SupportMessage[]>(queryKey, (messages = []) => [
        ...messages.filter(({ id }) => id !== message.id),
        message,
      ])
    },
    async markRead() {
      await routes.postRead()
      await queryClient.invalidateQueries({ queryKey: unreadQueryKey, exact: true })
    },
  }
}

export function useOwnConversation(): Conversation {
  const api = useApi()
  return useConversation({
    queryKey: [QUERY_ROOTS.support],
    unreadQueryKey: [QUERY_ROOTS.me],
    listMessages: (signal) => api.get('/support/messages', { signal }),
    postMessage: (body) => api.post('/support/messages', { body }),
    postRead: () => api.post('/support/messages/read'),
  })
}

export function useStaffConversation(userId: string): Conversation {
  const api = useApi()
  const path = { userId }
  return useConversation({
    queryKey: [...INBOX_QUERY_KEY, userId],
    unreadQueryKey: INBOX_QUERY_KEY,
    listMessages: (signal) => api.get('/staff/conversations/{userId}/messages', { path, signal }),
    postMessage: (body) => api.post('/staff/conversations/{userId}/messages', { path, body }),
    postRead: () => api.post('/staff/conversations/{userId}/read', { path }),
  })
}

export function useStaffInboxQuery(): UseQueryResult<SupportConversation[]> {
  const api = useApi()
  return useQuery({
    queryKey: INBOX_QUERY_KEY,
    queryFn: ({ signal }) => api.get('/staff/conversations', { signal }),
  })
}
