import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree'
import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText'
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck'
import { SignatureIcon } from 'phosphor-react-native/src/icons/Signature'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { tv } from 'tailwind-variants'

import type { DisplayStatus, DocumentSummary } from '@/api/types'
import { statusAppearances } from '@/components/document-status/documentStatus'
import { DocumentStatusChip } from '@/components/document-status/DocumentStatusChip'
import { useFormatters } from '@/core/formatting'
import { IconButton, type IconComponent, IconTile, SelectionMark, StepProgress, Text } from '@/ui'

const tileIcons: Partial<Record<DisplayStatus, IconComponent>> = {
  your_turn_to_sign: SignatureIcon,
  waiting: FileTextIcon,
  draft: FileTextIcon,
  completed: SealCheckIcon,
}

const cardStyles = tv({
  base: 'gap-3 rounded-3xl border-2 border-surface bg-surface p-3.5 active:opacity-70',
  variants: { isSelected: { true: 'border-accent' } },
})

interface DocumentCardProps {
  document: DocumentSummary
  onPress: () => void
  onLongPress?: () => void
  /** Shows a second button, for a card whose press does not open the details. */
  onOpenDetails?: () => void
  /** Makes the card a checkbox. */
  isSelected?: boolean
}

export function DocumentCard({
  document,
  onPress,
  onLongPress,
  onOpenDetails,
  isSelected,
}: DocumentCardProps): ReactElement {
  const { t } = useTranslation(['home', 'common'])
  const { formatRelativeTime } = useFormatters()
  const { title, displayStatus, completedStepCount, totalStepCount } = document
  const { icon, tone } = statusAppearances[displayStatus]
  const isSelectable = isSelected !== undefined

  return (
    <View className="mb-2.5">
      <Pressable
        role={isSelectable ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        onPress={onPress}
        onLongPress={onLongPress}
        className={cardStyles({ isSelected })}
      >
        <View className="flex-row items-center gap-3">
          <IconTile icon={tileIcons[displayStatus] ?? icon} tone={tone} />
          <View className={onOpenDetails ? 'mr-8 flex-1 gap-0.5' : 'flex-1 gap-0.5'}>
            <Text variant="subheading" numberOfLines={2}>
              {title}
            </Text>
            <View className="flex-row">
              <Text variant="caption" color="muted" numberOfLines={1} className="shrink">
                {document.isSender ? t('common:you') : document.senderName}
              </Text>
              <Text variant="caption" color="muted" className="shrink-0">
                {` · ${formatRelativeTime(document.updatedAt)}`}
              </Text>
            </View>
          </View>
          {isSelectable && <SelectionMark isSelected={isSelected} />}
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <DocumentStatusChip document={document} />
          {totalStepCount > 0 && (
            <StepProgress completedCount={completedStepCount} totalCount={totalStepCount} />
          )}
        </View>
      </Pressable>
      {onOpenDetails && (
        <IconButton
          icon={DotsThreeIcon}
          variant="plain"
          label={t('draftOptions', { title })}
          onPress={onOpenDetails}
          className="absolute right-2 top-4"
        />
      )}
    </View>
  )
}
