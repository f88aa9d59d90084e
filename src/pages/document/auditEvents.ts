import type { TFunction } from 'i18next'
import { ArrowsLeftRightIcon } from 'phosphor-react-native/src/icons/ArrowsLeftRight'
import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft'
import { AtIcon } from 'phosphor-react-native/src/icons/At'
import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging'
import { CheckIcon } from 'phosphor-react-native/src/icons/Check'
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye'
import { FileArrowUpIcon } from 'phosphor-react-native/src/icons/FileArrowUp'
import { FilePlusIcon } from 'phosphor-react-native/src/icons/FilePlus'
import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt'
import { PenNibIcon } from 'phosphor-react-native/src/icons/PenNib'
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit'
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck'
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer'
import { UserSwitchIcon } from 'phosphor-react-native/src/icons/UserSwitch'
import { XIcon } from 'phosphor-react-native/src/icons/X'

import type { AuditAction, AuditEvent } from '@/api/types'
import type { Tone } from '@/theme'
import type { IconComponent } from '@/ui'

export const auditAppearances: Record<AuditAction, { icon: IconComponent; tone: Tone }> = {
  created: { icon: FilePlusIcon, tone: 'neutral' },
  file_replaced: { icon: FileArrowUpIcon, tone: 'neutral' },
  sent: { icon: PaperPlaneTiltIcon, tone: 'accent' },
  opened: { icon: EyeIcon, tone: 'neutral' },
  signed: { icon: PenNibIcon, tone: 'success' },
  approved: { icon: CheckIcon, tone: 'success' },
  returned: { icon: ArrowUUpLeftIcon, tone: 'warning' },
  declined: { icon: XIcon, tone: 'danger' },
  cancelled: { icon: ProhibitIcon, tone: 'danger' },
  expired: { icon: TimerIcon, tone: 'danger' },
  completed: { icon: SealCheckIcon, tone: 'success' },
  reminded: { icon: BellRingingIcon, tone: 'neutral' },
  contact_corrected: { icon: AtIcon, tone: 'neutral' },
  moved: { icon: ArrowsLeftRightIcon, tone: 'neutral' },
  sender_changed: { icon: UserSwitchIcon, tone: 'neutral' },
}

export function describeAuditEvent(event: AuditEvent, t: TFunction<'document'>): string {
  const name = event.isMe ? t('you') : (event.actorName ?? t('audit.someone'))
  return t(`audit.events.${event.action}`, { name })
}
