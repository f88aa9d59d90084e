import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Document, Recipient } from '@/api/types'
import { formatContact } from '@/core/contact'
import { useFormatters } from '@/core/formatting'
import { Avatar, Button, StatusChip, Text } from '@/ui'

import { describeStep } from '../stepStatus'

interface TimelineStepProps {
  recipient: Recipient
  document: Document
  color: string
  isLast: boolean
  /** Draws the line to the next step, for a serial sequence. */
  hasConnector: boolean
  onCorrectContact: () => void
}

export function TimelineStep({
  recipient,
  document,
  color,
  isLast,
  hasConnector,
  onCorrectContact,
}: TimelineStepProps): ReactElement {
  const { t } = useTranslation('document')
  const { formatShortDateTime } = useFormatters()
  const { actedAt, pendingSince, openedAt } = recipient
  const { status, icon, tone } = describeStep(recipient, document)
  const name = recipient.name ?? formatContact(recipient.contact)

  function listDetails(): string[] {
    if (actedAt) return [formatShortDateTime(actedAt)]
    if (status === 'blocked') return [t('timeline.blocked')]
    const details = []
    if (recipient.state === 'pending' && pendingSince) {
      details.push(t('timeline.since', { time: formatShortDateTime(pendingSince) }))
    }
    if (openedAt && !recipient.isMe) {
      details.push(t('timeline.opened', { time: formatShortDateTime(openedAt) }))
    } else if (status === 'pending') {
      details.push(t('timeline.notOpened'))
    }
    return details
  }

  const caption = [t(`timeline.roles.${recipient.role}`), ...listDetails()].join(' · ')

  return (
    <View testID="timeline-step" className="flex-row gap-3">
      <View className="items-center">
        <Avatar name={name} color={color} size={36} />
        {hasConnector && !isLast && <View className="my-1 w-0.5 flex-1 rounded-full bg-border" />}
      </View>
      <View className={isLast ? 'flex-1' : 'flex-1 pb-4'}>
        {/* The chip wraps below a long name or address, which then has the whole width. */}
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="label" className="shrink">
            {recipient.isMe ? t('you') : name}
          </Text>
          <StatusChip label={t(`timeline.states.${status}`)} icon={icon} tone={tone} />
        </View>
        <Text variant="caption" color="muted" className="mt-0.5">
          {caption}
        </Text>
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
