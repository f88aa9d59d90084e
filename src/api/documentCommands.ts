import { useQueryClient } from '@tanstack/react-query'

import { ApiError } from '@/core/errors'
import { useDependencies } from '@/dependencies'

import { documentKeys, invalidateDocumentLists, useStoreDocument } from './documents'
import type { Document } from './types'

const CONFLICT_STATUS = 409

/** Each command updates the cache before it resolves, and rejects with `ApiError`. */
interface DocumentCommands {
  approveDocument(): Promise<Document>
  returnDocument(note: string): Promise<Document>
  declineDocument(reason: string): Promise<Document>
  /** An empty `reason` is left out. */
  cancelDocument(reason: string): Promise<Document>
  remindRecipients(): Promise<Document>
  renameDocument(title: string): Promise<Document>
  correctContact(recipientId: string, contact: string): Promise<Document>
  /** Resolves to the new draft. Calls with the same `draftId` create one draft. */
  duplicateDocument(draftId: string): Promise<Document>
  moveDocument(targetAccountId: string): Promise<Document>
  deleteDocument(): Promise<void>
}

export function useDocumentCommands({ id, accountId }: Document): DocumentCommands {
  const { api, adapters } = useDependencies()
  const queryClient = useQueryClient()
  const storeDocument = useStoreDocument()
  const target = { path: { id }, accountId }
  const queryKey = documentKeys.detail(accountId, id)

  async function storeResponse(request: Promise<Document>): Promise<Document> {
    try {
      const document = await request
      storeDocument(document)
      return document
    } catch (error) {
      // Someone else acted first, so the actions on screen are out of date.
      if (error instanceof ApiError && error.status === CONFLICT_STATUS) {
        void queryClient.invalidateQueries({ queryKey })
      }
      throw error
    }
  }

  async function addCoordinates<const Body extends object>(body: Body): Promise<Body> {
    return { ...body, ...(await adapters.location.getCoordinates()) }
  }

  function evictDocument(): void {
    queryClient.removeQueries({ queryKey })
    invalidateDocumentLists(queryClient, accountId)
  }

  return {
    async approveDocument() {
      const body = await addCoordinates({ decision: 'approve' })
      return storeResponse(api.post('/documents/{id}/review', { ...target, body }))
    },
    async returnDocument(note) {
      const body = await addCoordinates({ decision: 'return', note })
      return storeResponse(api.post('/documents/{id}/review', { ...target, body }))
    },
    async declineDocument(reason) {
      const body = await addCoordinates({ reason })
      return storeResponse(api.post('/documents/{id}/decline', { ...target, body }))
    },
    async cancelDocument(reason) {
      const body = await addCoordinates({ reason: reason || undefined })
      return storeResponse(api.post('/documents/{id}/cancel', { ...target, body }))
    },
    remindRecipients: () => storeResponse(api.post('/documents/{id}/remind', target)),
    renameDocument: (title) =>
      storeResponse(api.patch('/documents/{id}', { ...target, body: { title } })),
    correctContact: (recipientId, contact) =>
      storeResponse(
        api.patch('/documents/{id}/recipients/{recipientId}', {
          path: { id, recipientId },
          accountId,
          body: { contact },
        }),
      ),
    duplicateDocument: (draftId) =>
      storeResponse(api.post('/documents/{id}/duplicate', { ...target, body: { draftId } })),
    async moveDocument(targetAccountId) {
      const body = { accountId: targetAccountId }
      const document = await storeResponse(api.post('/documents/{id}/move', { ...target, body }))
      evictDocument()
      return document
    },
    async deleteDocument() {
      await api.delete('/documents/{id}', target)
      evictDocument()
    },
  }
}
