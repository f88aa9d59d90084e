import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import axios from 'axios'

const POLL_INTERVAL_MS = 1500

export interface TestLogin {
  name: string
  contact: string
  pin: string
}

export interface SentMessage {
  contact: string
  body: string
  otp?: string | null
}

export function useTestLoginsQuery(serverUrl: string): UseQueryResult<TestLogin[]> {
  return useQuery({
    queryKey: ['test-logins'],
    queryFn: async () => (await axios.get<TestLogin[]>(`${serverUrl}/dev/users`)).data,
    // The server is still compiling during the first minutes of the first start.
    refetchInterval: ({ state }) => (state.data ? false : POLL_INTERVAL_MS),
    retry: false,
  })
}

/** Everyone's newest messages, newest first. */
export function useSentMessagesQuery(serverUrl: string): UseQueryResult<SentMessage[]> {
  return useQuery({
    queryKey: ['sent-messages'],
    queryFn: async () => (await axios.get<SentMessage[]>(`${serverUrl}/dev/messages`)).data,
    refetchInterval: POLL_INTERVAL_MS,
    retry: false,
  })
}

/** Resolves to the token of a new, unlocked session of the user with `contact`. */
export async function createSession(serverUrl: string, contact: string): Promise<string> {
  return (await axios.post<{ token: string }>(`${serverUrl}/dev/sessions`, { contact })).data.token
}
