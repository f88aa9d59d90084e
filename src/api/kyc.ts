import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query'

import type { FilePart } from '@/adapters/files'
import { useDependencies } from '@/dependencies'

import { ME_QUERY_KEY } from './me'
import type { TransferOptions } from './operationTypes'
import { QUERY_ROOTS } from './queryClient'
import type { KycChallenge, KycPrompt, KycPurpose, KycState } from './types'

const KYC_STATE_QUERY_KEY = [QUERY_ROOTS.kyc, 'status']
const POLL_INTERVAL_MS = 2000

export interface LivenessFrame {
  prompt: KycPrompt
  uri: string
}

interface Capture extends TransferOptions {
  challengeId: string
  cardUri: string | null
  frames: LivenessFrame[]
}

export function useKycStateQuery(): UseQueryResult<KycState> {
  const { api, queryClient } = useDependencies()
  return useQuery<KycState>({
    queryKey: KYC_STATE_QUERY_KEY,
    staleTime: 0,
    refetchInterval: ({ state }) => state.data?.checkStatus === 'pending' && POLL_INTERVAL_MS,
    async queryFn({ signal }): Promise<KycState> {
      const previous = queryClient.getQueryData<KycState>(KYC_STATE_QUERY_KEY)
      const state = await api.get('/kyc/status', { signal })
      // Screens read the decision and the certificate together, so the profile comes first.
      if (previous && previous.checkStatus !== state.checkStatus) {
        await queryClient.invalidateQueries({ queryKey: ME_QUERY_KEY })
      }
      return state
    },
  })
}

function storeKycState(queryClient: QueryClient, state: KycState): Promise<unknown> {
  queryClient.setQueryData(KYC_STATE_QUERY_KEY, state)
  return Promise.all(
    [ME_QUERY_KEY, [QUERY_ROOTS.kyc]].map((queryKey) =>
      queryClient.invalidateQueries({ queryKey }),
    ),
  )
}

/** Records the user's consent and gets the prompts. Without `purpose`, the server chooses it. */
export function useCreateKycChallengeMutation(
  purpose?: KycPurpose,
): UseMutationResult<KycChallenge, Error, void> {
  const { api } = useDependencies()
  return useMutation({
    mutationFn: () => api.post('/kyc/challenges', { body: { hasConsented: true, purpose } }),
  })
}

export function useSubmitCaptureMutation(): UseMutationResult<void, Error, Capture> {
  const { api, queryClient } = useDependencies()
  return useMutation({
    async mutationFn({ challengeId, cardUri, frames, ...transferOptions }) {
      const createPart = (partName: string, uri: string): FilePart => ({
        partName,
        uri,
        mimeType: 'image/jpeg',
      })
      const files = frames.map(({ prompt, uri }) => createPart(prompt, uri))
      if (cardUri) files.unshift(createPart('card', cardUri))
      const state = await api.upload('post', '/kyc', {
        fields: { challengeId },
        files,
        ...transferOptions,
      })
      await storeKycState(queryClient, state)
    },
  })
}

/** Asks a staff member to decide the newest check. */
export function useRequestReviewMutation(): UseMutationResult<unknown, Error, void> {
  const { api, queryClient } = useDependencies()
  return useMutation({
    mutationFn: async () => storeKycState(queryClient, await api.post('/kyc/review-request')),
  })
}
