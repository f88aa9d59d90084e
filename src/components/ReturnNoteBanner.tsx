import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import type { ReturnNote } from '@/api/types'
import { Icon, Sheet, Text } from '@/ui'

/** The start of a reviewer's note. A press shows all of it. */
export function ReturnNoteBanner({ returnNote }: { returnNote: ReturnNote }): ReactElement {
  const { t } = useTranslation('send')
  const [isOpen, setIsOpen] = useState(false)
  const title = t('returnNote', { name: returnNote.reviewerName })

  return (
    <>
      <Pressable
        role="button"
        onPress={() => setIsOpen(true)}
        className="flex-row gap-2.5 rounded-2xl bg-warning-subtle px-4 py-2.5 active:opacity-70"
      >
        <Icon icon={ArrowUUpLeftIcon} color="warning" />
        <View className="flex-1">
          <Text variant="captionStrong" color="warning" numberOfLines={1}>
            {title}
          </Text>
          <Text numberOfLines={2}>{returnNote.note}</Text>
        </View>
      </Pressable>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <Text variant="bodyLarge" selectable>
          {returnNote.note}
        </Text>
      </Sheet>
    </>
  )
}
