import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { DocumentState, Recipient } from '@/api/types'
import { formatContact } from '@/core/contact'
import { useFormatters } from '@/core/formatting'
import { Avatar, Button, StatusChip, Text } from '@/ui'

import { describeStep } from '../stepStatus'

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

  return (
    <View testID="timeline-step" className="flex-row gap-3">
      <View className="items-center">
        <Avatar name={name} color={color} size={36} />
        {hasConnector && !isLast && <View className="my-1 w-0.5 flex-1 rounded-full bg-border" />}
      </View>
      <View className={isLast ? 'flex-1' : 'flex-1 pb-4'}>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="label" className="max-w-full">
            {recipient.isMe ? t('you') : name}
          </Text>
          <StatusChip label={t(`timeline.states.${status}`)} icon={icon} tone={tone} />
        </View>
        <Text variant="caption" color="muted" className="mt-0.5">
          {[t(`timeline.roles.${recipient.role}`), describeTime()].filter(Boolean).join(' · ')}
        </Text>
        {activity ? (
          <Text variant="caption" color="muted" className="mt-0.5">
            {activity}
          </Text>
        ) : null}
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
