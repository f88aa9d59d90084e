import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useSaveDeadlineMutation } from '@/api/drafts'
import type { Document } from '@/api/types'
import { DeadlineSheet } from '@/components/DeadlineSheet'
import { useErrorMessage } from '@/core/errors'
import { showToast } from '@/ui'

interface ChangeDeadlineSheetProps {
  document: Document
  isOpen: boolean
  onClose: () => void
}

export function ChangeDeadlineSheet({
  document,
  isOpen,
  onClose,
}: ChangeDeadlineSheetProps): ReactElement | null {
  const { t } = useTranslation('send')
  const getErrorMessage = useErrorMessage()
  const saveDeadline = useSaveDeadlineMutation(document)

  function changeDeadline(deadline: string | null): void {
    saveDeadline.mutateAsync(deadline).then(
      () => showToast(t('deadline.changed')),
      (error: unknown) => showToast(getErrorMessage(error), 'danger'),
    )
  }

  return isOpen ? (
    <DeadlineSheet deadline={document.deadline} onChoose={changeDeadline} onClose={onClose} />
  ) : null
}
