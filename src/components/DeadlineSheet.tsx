import { addDays } from 'date-fns/addDays'
import { endOfDay } from 'date-fns/endOfDay'
import { isSameDay } from 'date-fns/isSameDay'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useFormatters } from '@/core/formatting'
import { ChoiceRow, Sheet } from '@/ui'

const DEADLINE_DAY_COUNTS = [1, 3, 7, 14, 30]

interface DeadlineSheetProps {
  /** An RFC 3339 time, or null for no deadline. */
  deadline: string | null
  onChoose: (deadline: string | null) => void
  onClose: () => void
}

/** Open while it is mounted. It counts the days from then, and closes after a choice. */
export function DeadlineSheet({ deadline, onChoose, onClose }: DeadlineSheetProps): ReactElement {
  const { t } = useTranslation('send')
  const { formatDateTime } = useFormatters()
  const [openedAt] = useState(() => new Date())

  function chooseDeadline(nextDeadline: string | null): void {
    onClose()
    onChoose(nextDeadline)
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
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
  )
}
