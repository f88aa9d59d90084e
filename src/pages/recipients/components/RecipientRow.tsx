import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown'
import { DotsSixVerticalIcon } from 'phosphor-react-native/src/icons/DotsSixVertical'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, useWindowDimensions, View } from 'react-native'
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler'

import { formatContact } from '@/core/contact'
import { MAX_FONT_SCALE } from '@/theme'
import { Avatar, Icon, Text } from '@/ui'

import type { RecipientEntry } from '../useRecipientEditor'

const TEXT_HEIGHT = 36
const VERTICAL_PADDING = 14
/** Below this width, in points at the default text size, the role moves under the name. */
const MIN_WIDTH_FOR_ROLE_BUTTON = 360

/** Returns the height of a row at the user's text size, in points. */
export function useRecipientRowHeight(): number {
  const { fontScale } = useWindowDimensions()
  return TEXT_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE) + 2 * VERTICAL_PADDING
}

interface RecipientRowProps {
  entry: RecipientEntry
  /** Null in parallel mode, where the order has no meaning. */
  order: { position: number; dragGesture: PanGesture } | null
  onOpenOptions: () => void
}

export function RecipientRow({ entry, order, onOpenOptions }: RecipientRowProps): ReactElement {
  const { t } = useTranslation('send')
  const { width, fontScale } = useWindowDimensions()
  const isCompact = width / fontScale < MIN_WIDTH_FOR_ROLE_BUTTON
  const role = t(`recipients.roles.${entry.role}`)
  const channel = t(`recipients.channels.${entry.contact.includes('@') ? 'email' : 'sms'}`)
  const contactOrChannel = entry.name ? formatContact(entry.contact) : channel
  const detail = entry.isMe ? entry.name : contactOrChannel

  return (
    <View className="flex-1 flex-row items-center rounded-3xl bg-surface pr-3">
      {order ? (
        <GestureDetector gesture={order.dragGesture}>
          <View
            testID={`drag-handle-${order.position}`}
            collapsable={false}
            className="min-w-13 flex-row items-center gap-1 self-stretch pl-2.5 pr-2 web:cursor-grab"
          >
            <Icon icon={DotsSixVerticalIcon} color="foregroundMuted" size={18} weight="bold" />
            <Text variant="label" color="muted">
              {order.position}
            </Text>
          </View>
        </GestureDetector>
      ) : (
        <View className="w-3" />
      )}
      <Avatar name={entry.name ?? entry.contact} color={entry.color} size={40} />
      <View className="flex-1 px-2.5">
        <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
          {entry.displayName}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {isCompact ? role : detail}
        </Text>
      </View>
      <Pressable
        role="button"
        aria-label={t('recipients.optionsLabel', { role, name: entry.displayName })}
        onPress={onOpenOptions}
        className="min-h-11 min-w-11 items-end justify-center active:opacity-60"
      >
        <View className="min-h-8 flex-row items-center gap-1 rounded-lg bg-surface-muted px-2.5">
          {!isCompact && <Text variant="captionStrong">{role}</Text>}
          <Icon icon={CaretDownIcon} size={14} weight="bold" />
        </View>
      </Pressable>
    </View>
  )
}
