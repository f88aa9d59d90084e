import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text } from './Text'

const MAX_SEGMENT_COUNT = 6

type StepProgressProps = { completedCount: number; totalCount: number }

/** One segment for each step, then "2/3". Above MAX_SEGMENT_COUNT steps it is one bar. */
export function StepProgress({ completedCount, totalCount }: StepProgressProps): ReactElement {
  const { t } = useTranslation('ui')
  const segmentFractions =
    totalCount > MAX_SEGMENT_COUNT
      ? [completedCount / totalCount]
      : Array.from({ length: totalCount }, (_, index) => (index < completedCount ? 1 : 0))

  return (
    <View
      accessible
      role="img"
      aria-label={t('stepProgress', { completedCount, totalCount })}
      className="flex-row items-center gap-2"
    >
      <View className="w-16 flex-row gap-[3px]">
        {segmentFractions.map((fraction, index) => (
          <View key={index} className="h-[5px] flex-1 overflow-hidden rounded-full bg-border">
            <View className="h-full bg-success" style={{ width: `${fraction * 100}%` }} />
          </View>
        ))}
      </View>
      <Text variant="captionStrong" color="muted">
        {`${completedCount}/${totalCount}`}
      </Text>
    </View>
  )
}
