import { CheckIcon } from 'phosphor-react-native/src/icons/Check'
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock'
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple'
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus'
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck'
import { XIcon } from 'phosphor-react-native/src/icons/X'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'

import type { DocumentFilter } from '@/api/types'
import type { Tone } from '@/theme'
import { Button, DocumentIllustration, EmptyState, type IconComponent } from '@/ui'

const ILLUSTRATION_HEIGHT_FRACTION = 0.21

const badges: Record<DocumentFilter, { badgeIcon: IconComponent; tone: Tone }> = {
  need_action: { badgeIcon: CheckIcon, tone: 'success' },
  waiting: { badgeIcon: ClockIcon, tone: 'accent' },
  completed: { badgeIcon: SealCheckIcon, tone: 'accent' },
  drafts: { badgeIcon: PencilSimpleIcon, tone: 'accent' },
  declined: { badgeIcon: XIcon, tone: 'neutral' },
}

interface FilterEmptyStateProps {
  filter: DocumentFilter
  /** Undefined when the account has no document at all. */
  nonEmptyFilter: DocumentFilter | undefined
  onSelectFilter: (filter: DocumentFilter) => void
  onCreate: () => void
}

export function FilterEmptyState({
  filter,
  nonEmptyFilter,
  onSelectFilter,
  onCreate,
}: FilterEmptyStateProps): ReactElement {
  const { t } = useTranslation('home')
  const size = useWindowDimensions().height * ILLUSTRATION_HEIGHT_FRACTION

  if (!nonEmptyFilter) {
    return (
      <EmptyState
        illustration={<DocumentIllustration badgeIcon={PlusIcon} size={size} />}
        title={t('firstDocument.title')}
        message={t('firstDocument.message')}
        actionLabel={t('firstDocument.action')}
        onAction={onCreate}
      />
    )
  }

  return (
    <EmptyState
      illustration={<DocumentIllustration {...badges[filter]} size={size} />}
      title={t(`empty.${filter}.title`)}
      message={t(`empty.${filter}.message`)}
      className="pb-18"
    >
      <Button
        variant="text"
        size="small"
        label={t('showFilter', { filter: t(`filters.${nonEmptyFilter}`) })}
        onPress={() => onSelectFilter(nonEmptyFilter)}
      />
    </EmptyState>
  )
}
