import type { ReactElement } from 'react'
import { View } from 'react-native'
import { tv } from 'tailwind-variants'

import type { SupportMessage } from '@/api/types'
import { useFormatters } from '@/core/formatting'
import { Text } from '@/ui'

const bubbleStyles = tv({
  slots: { row: 'gap-1 py-1.5', bubble: 'max-w-[84%] rounded-3xl px-4 py-2.5' },
  variants: {
    isOwnSide: {
      true: { row: 'items-end', bubble: 'rounded-br-lg bg-accent' },
      false: { row: 'items-start', bubble: 'rounded-bl-lg bg-surface' },
    },
  },
})

interface MessageBubbleProps {
  message: SupportMessage
  isOwnSide: boolean
}

export function MessageBubble({ message, isOwnSide }: MessageBubbleProps): ReactElement {
  const { formatShortDateTime } = useFormatters()
  const styles = bubbleStyles({ isOwnSide })
  const time = formatShortDateTime(message.createdAt)
  return (
    <View className={styles.row()}>
      <View className={styles.bubble()}>
        <Text selectable variant="bodyLarge" color={isOwnSide ? 'onAccent' : 'foreground'}>
          {message.body}
        </Text>
      </View>
      <Text variant="caption" color="muted" className="px-2">
        {message.isFromStaff ? `${message.authorName} · ${time}` : time}
      </Text>
    </View>
  )
}
