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
const VERTICAL_SPACING = 34

/** Returns the height of a row at the user's text size, in points. */
export function useRecipientRowHeight(): number {
  const { fontScale } = useWindowDimensions()
  return TEXT_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE) + VERTICAL_SPACING
}

interface RecipientRowProps {
  entry: RecipientEntry
  /** Null in parallel mode, where the order has no meaning. */
  order: { position: number; dragGesture: PanGesture } | null
  onOpenOptions: () => void
}

/** The name or contact has a line to itself, so that the sender can see a typing error in it. */
export function RecipientRow({ entry, order, onOpenOptions }: RecipientRowProps): ReactElement {
  const { t } = useTranslation('send')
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
            className="min-w-11 flex-row items-center gap-0.5 self-stretch pl-2 pr-1.5 web:cursor-grab"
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
      <Pressable
        role="button"
        aria-label={t('recipients.optionsLabel', { role, name: entry.displayName })}
        onPress={onOpenOptions}
        className="flex-1 flex-row items-center gap-2.5 self-stretch active:opacity-60"
      >
        <Avatar name={entry.name ?? entry.contact} color={entry.color} size={36} />
        <View className="flex-1 gap-1">
          <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
            {entry.displayName}
          </Text>
          <View className="flex-row items-center gap-2">
            <View className="flex-row items-center gap-1 rounded-lg bg-surface-muted px-2 py-0.5">
              <Text variant="captionStrong">{role}</Text>
              <Icon icon={CaretDownIcon} size={12} weight="bold" />
            </View>
            <Text variant="caption" color="muted" numberOfLines={1} className="flex-1">
              {detail}
            </Text>
          </View>
        </View>
      </Pressable>
    </View>
  )
}
