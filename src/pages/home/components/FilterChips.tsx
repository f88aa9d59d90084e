import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import type { DocumentFilter, FilterCounts } from '@/api/types'
import { Chip, useScrollToItem } from '@/ui'

import { FILTERS, getFilterCount } from '../filters'

interface FilterChipsProps {
  value: DocumentFilter
  counts: FilterCounts | undefined
  onChange: (filter: DocumentFilter) => void
}

export function FilterChips({ value, counts, onChange }: FilterChipsProps): ReactElement {
  const { t } = useTranslation('home')
  const { scrollViewRef, recordItemLayout } = useScrollToItem(value)

  return (
    <View>
      <ScrollView ref={scrollViewRef} horizontal showsHorizontalScrollIndicator={false}>
        <View role="tablist" aria-label={t('filtersLabel')} className="flex-row gap-2 px-4 pb-3">
          {FILTERS.map((filter) => (
            <View key={filter} onLayout={(event) => recordItemLayout(filter, event)}>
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
