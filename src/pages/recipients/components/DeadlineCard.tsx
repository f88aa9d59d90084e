import { addDays } from 'date-fns/addDays'
import { endOfDay } from 'date-fns/endOfDay'
import { isSameDay } from 'date-fns/isSameDay'
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useSaveDeadlineMutation } from '@/api/drafts'
import type { Document } from '@/api/types'
import { useErrorMessage } from '@/core/errors'
import { useFormatters } from '@/core/formatting'
import { Card, ChoiceRow, ListRow, Sheet, showToast } from '@/ui'

const DEADLINE_DAY_COUNTS = [1, 3, 7, 14, 30]

export function DeadlineCard({ document }: { document: Document }): ReactElement {
  const { t } = useTranslation('send')
  const { formatDate, formatDateTime } = useFormatters()
  const getErrorMessage = useErrorMessage()
  const saveDeadline = useSaveDeadlineMutation(document)
  /** When the sheet was opened; null while it is closed. */
  const [openedAt, setOpenedAt] = useState<Date | null>(null)
  const deadline = saveDeadline.isPending ? saveDeadline.variables : document.deadline

  function chooseDeadline(nextDeadline: string | null): void {
    setOpenedAt(null)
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
        onPress={() => setOpenedAt(new Date())}
      />
      {openedAt && (
        <Sheet
          isOpen
          onClose={() => setOpenedAt(null)}
          title={t('deadline.title')}
          description={t('deadline.description')}
        >
          <View role="radiogroup" aria-label={t('deadline.title')}>
            <ChoiceRow
              title={t('deadline.none')}
              isSelected={deadline === null}
              onPress={() => chooseDeadline(null)}
            />
            {DEADLINE_DAY_COUNTS.map((dayCount) => {
              const time = endOfDay(addDays(openedAt, dayCount))
              return (
                <ChoiceRow
                  key={dayCount}
                  title={t('deadline.inDays', { count: dayCount })}
                  description={formatDateTime(time)}
                  isSelected={deadline !== null && isSameDay(deadline, time)}
                  onPress={() => chooseDeadline(time.toISOString())}
                />
              )
            })}
          </View>
        </Sheet>
      )}
    </Card>
  )
}
