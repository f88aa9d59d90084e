import { TimerIcon } from 'phosphor-react-native/src/icons/Timer'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useSaveDeadlineMutation } from '@/api/drafts'
import type { Document } from '@/api/types'
import { DeadlineSheet } from '@/components/DeadlineSheet'
import { useErrorMessage } from '@/core/errors'
import { useFormatters } from '@/core/formatting'
import { Card, ListRow, showToast } from '@/ui'

export function DeadlineCard({ document }: { document: Document }): ReactElement {
  const { t } = useTranslation('send')
  const { formatDate } = useFormatters()
  const getErrorMessage = useErrorMessage()
  const saveDeadline = useSaveDeadlineMutation(document)
  const [isChoosing, setIsChoosing] = useState(false)
  const deadline = saveDeadline.isPending ? saveDeadline.variables : document.deadline

  function chooseDeadline(nextDeadline: string | null): void {
    saveDeadline.mutateAsync(nextDeadline).catch((error: unknown) => {
      showToast(t('recipients.notSaved', { reason: getErrorMessage(error) }), 'danger')
    })
  }

  return (
    <Card className="px-3 py-1">
      <ListRow
        icon={TimerIcon}
        title={t('deadline.title')}
        value={deadline ? formatDate(deadline) : t('deadline.none')}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <DeadlineSheet
          deadline={deadline}
          onChoose={chooseDeadline}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Card>
  )
}
