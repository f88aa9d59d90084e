import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft'
import { CheckIcon } from 'phosphor-react-native/src/icons/Check'
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock'
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye'
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple'
import { PenNibIcon } from 'phosphor-react-native/src/icons/PenNib'
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit'
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer'
import { XIcon } from 'phosphor-react-native/src/icons/X'

import type { DisplayStatus, DocumentSummary } from '@/api/types'
import type { Tone } from '@/theme'
import type { IconComponent } from '@/ui'

type StatusKey = DisplayStatus | 'returnedDraft' | 'expiresToday' | 'expiresTomorrow'

export type StatusSource = Pick<
  DocumentSummary,
  'state' | 'displayStatus' | 'deadline' | 'isSender'
>

export const statusAppearances: Record<StatusKey, { icon: IconComponent; tone: Tone }> = {
  draft: { icon: PencilSimpleIcon, tone: 'neutral' },
  returned: { icon: ArrowUUpLeftIcon, tone: 'warning' },
  returnedDraft: { icon: ArrowUUpLeftIcon, tone: 'warning' },
  your_turn_to_sign: { icon: PenNibIcon, tone: 'accent' },
  your_turn_to_review: { icon: EyeIcon, tone: 'warning' },
  waiting: { icon: ClockIcon, tone: 'accent' },
  completed: { icon: CheckIcon, tone: 'success' },
  declined: { icon: XIcon, tone: 'danger' },
  cancelled: { icon: ProhibitIcon, tone: 'neutral' },
  expired: { icon: TimerIcon, tone: 'neutral' },
  expiresToday: { icon: TimerIcon, tone: 'danger' },
  expiresTomorrow: { icon: TimerIcon, tone: 'danger' },
}

/** Returns the status to show at the time `now`. A deadline by tomorrow replaces `displayStatus`. */
export function getStatusKey(document: StatusSource, now: Date): StatusKey {
  if (document.displayStatus === 'returned' && document.isSender) return 'returnedDraft'
  if (document.state === 'in_progress' && document.deadline) {
    const remainingDayCount = differenceInCalendarDays(document.deadline, now)
    if (remainingDayCount === 0) return 'expiresToday'
    if (remainingDayCount === 1) return 'expiresTomorrow'
  }
  return document.displayStatus
}
