import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { DocumentSummary } from '@/api/types'
import { showToast } from '@/ui'

/** The server's limit for one signing challenge. */
const MAX_SELECTED_COUNT = 50

export interface SigningSelection {
  isActive: boolean
  /** The documents that the user can sign now. */
  selectableIds: string[]
  /** In list order. A document leaves the selection when it stops being signable. */
  selectedIds: string[]
  /** Replaces the selection, and makes it active. */
  select(documentIds: string[]): void
  stop(): void
  toggle(documentId: string): void
}

/** The documents chosen for bulk signing, out of `documents`. */
export function useSigningSelection(documents: DocumentSummary[]): SigningSelection {
  const { t } = useTranslation('home')
  const [chosenIds, setChosenIds] = useState<string[] | null>(null)
  const selectableIds = documents
    .filter(({ displayStatus }) => displayStatus === 'your_turn_to_sign')
    .map(({ id }) => id)
  const selectedIds = selectableIds.filter((id) => chosenIds?.includes(id))

  function select(ids: string[]): void {
    if (ids.length > MAX_SELECTED_COUNT) {
      showToast(t('selection.limit', { limit: MAX_SELECTED_COUNT }), 'warning')
    }
    setChosenIds(ids.slice(0, MAX_SELECTED_COUNT))
  }

  return {
    isActive: chosenIds !== null && selectableIds.length > 0,
    selectableIds,
    selectedIds,
    select,
    stop: () => setChosenIds(null),
    toggle: (documentId) =>
      select(
        selectedIds.includes(documentId)
          ? selectedIds.filter((id) => id !== documentId)
          : [...selectedIds, documentId],
      ),
  }
}
