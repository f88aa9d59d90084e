import { useEffect, useEffectEvent } from 'react'

import { useSaveFieldsMutation } from '@/api/drafts'
import type { Document } from '@/api/types'
import { useIsOnline } from '@/dependencies'

import type { DraftField } from './draftFields'

export interface FieldAutosave {
  /** Why the newest edit is not on the server, or null. */
  error: Error | null
  save: (fields: DraftField[]) => void
  /** Resolves once the newest edit is on the server, and rejects when it cannot be saved. */
  flush: () => Promise<unknown>
}

/** Saves a draft's fields after each edit, and repeats a failed save when the connection returns. */
export function useFieldAutosave(document: Document): FieldAutosave {
  const isOnline = useIsOnline()
  const saveFields = useSaveFieldsMutation(document)

  const repeatFailedSave = useEffectEvent(() => {
    if (saveFields.isError) saveFields.mutate(saveFields.variables)
  })
  useEffect(() => {
    if (isOnline) repeatFailedSave()
  }, [isOnline])

  return {
    error: saveFields.error,
    save: (fields) =>
      saveFields.mutate(
        fields.map(({ recipientId, type, pageNumber, bounds: { x, y, width, height } }) => ({
          recipientId,
          type,
          page: pageNumber,
          x,
          y,
          w: width,
          h: height,
        })),
      ),
    flush: async () =>
      (saveFields.isPending || saveFields.isError) && saveFields.mutateAsync(saveFields.variables),
  }
}
