import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft'
import { CheckIcon } from 'phosphor-react-native/src/icons/Check'
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock'
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye'
import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium'
import { MinusIcon } from 'phosphor-react-native/src/icons/Minus'
import { PenNibIcon } from 'phosphor-react-native/src/icons/PenNib'
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning'
import { XIcon } from 'phosphor-react-native/src/icons/X'

import type { Document, Recipient, RecipientState } from '@/api/types'
import type { Tone } from '@/theme'
import type { IconComponent } from '@/ui'

type StepStatus = RecipientState | 'yourTurn' | 'blocked' | 'notSent' | 'noAction'

const appearances: Record<StepStatus, { icon: IconComponent; tone: Tone }> = {
  waiting: { icon: HourglassMediumIcon, tone: 'neutral' },
  pending: { icon: ClockIcon, tone: 'accent' },
  yourTurn: { icon: PenNibIcon, tone: 'accent' },
  signed: { icon: CheckIcon, tone: 'success' },
  approved: { icon: CheckIcon, tone: 'success' },
  returned: { icon: ArrowUUpLeftIcon, tone: 'warning' },
  declined: { icon: XIcon, tone: 'danger' },
  blocked: { icon: WarningIcon, tone: 'danger' },
  notSent: { icon: MinusIcon, tone: 'neutral' },
  noAction: { icon: MinusIcon, tone: 'neutral' },
}

function getStepStatus(recipient: Recipient, document: Document): StepStatus {
  const { state, isMe, isBlocked } = recipient
  if (state !== 'waiting' && state !== 'pending') return state
  // A recipient sees a draft only as the run that a reviewer returned.
  if (document.state === 'draft' && document.isSender) return 'notSent'
  if (document.state !== 'in_progress') return 'noAction'
  if (isBlocked) return 'blocked'
  return state === 'pending' && isMe ? 'yourTurn' : state
}

/** Returns the chip of the step of `recipient` in `document`. */
export function describeStep(
  recipient: Recipient,
  document: Document,
): { status: StepStatus; icon: IconComponent; tone: Tone } {
  const status = getStepStatus(recipient, document)
  const isReviewTurn = status === 'yourTurn' && recipient.role === 'reviewer'
  return { status, ...appearances[status], ...(isReviewTurn && { icon: EyeIcon }) }
}
