import { type ReactElement, useEffect, useRef, useState } from 'react'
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
  const [chipOffsets, setChipOffsets] = useState<Partial<Record<DocumentFilter, number>>>({})
  const selectedOffset = chipOffsets[value] ?? 0

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(selectedOffset - SCROLL_MARGIN, 0) })
  }, [selectedOffset])

  return (
    <View>
      <ScrollView ref={scrollViewRef} horizontal showsHorizontalScrollIndicator={false}>
        <View role="tablist" aria-label={t('filtersLabel')} className="flex-row gap-2 px-4 pb-3">
          {FILTERS.map((filter) => (
            <View
              key={filter}
              onLayout={({ nativeEvent: { layout } }) =>
                setChipOffsets((offsets) => ({ ...offsets, [filter]: layout.x }))
              }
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
