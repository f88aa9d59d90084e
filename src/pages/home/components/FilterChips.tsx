import { type ReactElement, useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import type { DocumentFilter, FilterCounts } from '@/api/types'
import { Chip } from '@/ui'

import { FILTERS, getFilterCount } from '../filters'

/** How much of the previous chip stays visible when the selected chip scrolls into view. */
const SCROLL_MARGIN = 48

interface FilterChipsProps {
  value: DocumentFilter
  counts: FilterCounts | undefined
  onChange: (filter: DocumentFilter) => void
}

export function FilterChips({ value, counts, onChange }: FilterChipsProps): ReactElement {
  const { t } = useTranslation('home')
  const scrollViewRef = useRef<ScrollView>(null)
  const chipOffsetsRef = useRef(new Map<DocumentFilter, number>())

  useEffect(() => {
    const chipOffset = chipOffsetsRef.current.get(value) ?? 0
    scrollViewRef.current?.scrollTo({ x: Math.max(chipOffset - SCROLL_MARGIN, 0) })
  }, [value])

  return (
    <View>
      <ScrollView ref={scrollViewRef} horizontal showsHorizontalScrollIndicator={false}>
        <View role="tablist" aria-label={t('filtersLabel')} className="flex-row gap-2 px-4 pb-1.5">
          {FILTERS.map((filter) => (
            <View
              key={filter}
              onLayout={(event) => chipOffsetsRef.current.set(filter, event.nativeEvent.layout.x)}
            >
              <Chip
                label={t(`filters.${filter}`)}
                count={counts && getFilterCount(counts, filter)}
                isSelected={filter === value}
                onPress={() => onChange(filter)}
              />
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  )
}
