import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query'

import type { LocalFile } from '@/adapters/files'
import { useAdapters, useApi, useSession } from '@/dependencies'

import { useStoreDocument } from './documents'
import type { TransferOptions } from './operationTypes'
import { QUERY_ROOTS } from './queryClient'
import type { Document, Field, NewRecipient, RecentRecipient, Sequence } from './types'

/** The server's limit, in characters. */
export const MAX_TITLE_LENGTH = 200

type DraftMutation<Variables> = UseMutationResult<Document, Error, Variables>

export interface DraftUpload extends TransferOptions {
  file: LocalFile
  /** A new draft, whose `draftId` makes a retry create only one, or the draft to change. */
  target: { title: string; draftId: string } | { documentId: string }
}

export interface RecipientList {
  sequence: Sequence
  recipients: NewRecipient[]
}

/** Hashes and uploads a PDF, as a new draft or as the replacement of a draft's file. */
export function useUploadDraftMutation(): DraftMutation<DraftUpload> {
  const api = useApi()
  const { files } = useAdapters()
  return useMutation({
    async mutationFn({ file, target, ...transferOptions }) {
      const sha256 = await files.computeSha256(file.uri)
      const options = {
        ...transferOptions,
        files: [{ partName: 'file', uri: file.uri, mimeType: 'application/pdf' as const }],
      }
      return 'documentId' in target
        ? api.upload('put', '/documents/{id}/file', {
            ...options,
            path: { id: target.documentId },
            fields: { sha256 },
          })
        : api.upload('post', '/documents', { ...options, fields: { ...target, sha256 } })
    },
    onSuccess: useStoreDocument(),
  })
}

/** Changes to one draft are sent one at a time and in order, also after their screen has closed. */
function useDraftMutation<Variables>(
  { id, accountId }: Document,
  sendRequest: (variables: Variables, options: DraftRequestOptions) => Promise<Document>,
): DraftMutation<Variables> {
  return useMutation({
    scope: { id: `draft-${id}` },
    mutationFn: (variables) => sendRequest(variables, { path: { id }, accountId }),
    onSuccess: useStoreDocument(),
  })
}

interface DraftRequestOptions {
  path: { id: string }
  accountId: string
}

export function useSaveRecipientsMutation(document: Document): DraftMutation<RecipientList> {
  const api = useApi()
  return useDraftMutation(document, (body, options) =>
    api.put('/documents/{id}/recipients', { ...options, body }),
  )
}

/** The variable is an RFC 3339 time, or null for no deadline. */
export function useSaveDeadlineMutation(document: Document): DraftMutation<string | null> {
  const api = useApi()
  return useDraftMutation(document, (deadline, options) =>
    api.put('/documents/{id}/deadline', { ...options, body: { deadline } }),
  )
}

export function useSaveFieldsMutation(document: Document): DraftMutation<Omit<Field, 'id'>[]> {
  const api = useApi()
  return useDraftMutation(document, (fields, options) =>
    api.put('/documents/{id}/fields', { ...options, body: { fields } }),
  )
}

export function useSendDocumentMutation(document: Document): DraftMutation<void> {
  const api = useApi()
  const { location } = useAdapters()
  return useDraftMutation<void>(document, async (_, options) =>
    api.post('/documents/{id}/send', {
      ...options,
      body: { ...(await location.getCoordinates()) },
    }),
  )
}

export function useRecentRecipientsQuery(): UseQueryResult<RecentRecipient[]> {
  const api = useApi()
  const accountId = useSession((state) => state.activeAccountId)
  return useQuery({
    queryKey: [QUERY_ROOTS.documents, accountId, 'recent-recipients'],
    staleTime: 0,
    queryFn: ({ signal }) => api.get('/recent-recipients', { accountId, signal }),
  })
}
