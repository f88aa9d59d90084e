import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import type { DocumentState, Recipient } from '@/api/types'
import { formatContact } from '@/core/contact'
import { useFormatters } from '@/core/formatting'
import { Avatar, Button, StatusChip, Text } from '@/ui'

import { describeStep } from '../stepStatus'

/** Below this width, at normal text size, a name and a status chip do not fit on one line. */
const MIN_INLINE_CHIP_WIDTH = 360

interface TimelineStepProps {
  recipient: Recipient
  documentState: DocumentState
  color: string
  isLast: boolean
  /** Draws the line to the next step, for a serial sequence. */
  hasConnector: boolean
  onCorrectContact: () => void
}

export function TimelineStep({
  recipient,
  documentState,
  color,
  isLast,
  hasConnector,
  onCorrectContact,
}: TimelineStepProps): ReactElement {
  const { t } = useTranslation('document')
  const { formatShortDateTime } = useFormatters()
  const { width, fontScale } = useWindowDimensions()
  const isCompact = width / fontScale < MIN_INLINE_CHIP_WIDTH
  const { actedAt, pendingSince, openedAt } = recipient
  const { status, icon, tone } = describeStep(recipient, documentState)
  const name = recipient.name ?? formatContact(recipient.contact)

  function describeTime(): string | null {
    if (actedAt) return formatShortDateTime(actedAt)
    if (recipient.state !== 'pending' || !pendingSince) return null
    return t('timeline.since', { time: formatShortDateTime(pendingSince) })
  }

  function describeActivity(): string | null {
    if (status === 'blocked') return t('timeline.blocked')
    if (recipient.isMe) return null
    if (openedAt) return t('timeline.opened', { time: formatShortDateTime(openedAt) })
    return status === 'pending' ? t('timeline.notOpened') : null
  }

  const activity = describeActivity()
  const statusChip = <StatusChip label={t(`timeline.states.${status}`)} icon={icon} tone={tone} />

  return (
    <View testID="timeline-step" className="flex-row gap-3">
      <View className="items-center">
        <Avatar name={name} color={color} size={36} />
        {hasConnector && !isLast && <View className="my-1 w-0.5 flex-1 rounded-full bg-border" />}
      </View>
      <View className={isLast ? 'flex-1' : 'flex-1 pb-4'}>
        <View className="flex-row items-start gap-2">
          <Text variant="label" className="flex-1 py-0.5">
            {recipient.isMe ? t('you') : name}
          </Text>
          {!isCompact && statusChip}
        </View>
        <Text variant="caption" color="muted">
          {[t(`timeline.roles.${recipient.role}`), describeTime()].filter(Boolean).join(' · ')}
        </Text>
        {activity ? (
          <Text variant="caption" color="muted" className="mt-0.5">
            {activity}
          </Text>
        ) : null}
        {isCompact && <View className="mt-1.5 items-start">{statusChip}</View>}
        {recipient.canCorrectContact && !recipient.isMe && (
          <Button
            variant="text"
            size="small"
            label={t('correctContact.action')}
            accessibilityLabel={t('correctContact.actionLabel', { name })}
            onPress={onCorrectContact}
            className="-mb-3 -ml-3 -mt-1.5 self-start"
          />
        )}
      </View>
    </View>
  )
}
