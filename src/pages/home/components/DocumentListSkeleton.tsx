import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Card, Skeleton, SkeletonGroup } from '@/ui'

const CARD_COUNT = 3

export function DocumentListSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-2.5">
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} className="gap-3">
          <View className="flex-row items-center gap-3">
            <Skeleton className="h-12 w-12 rounded-2xl" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-4 w-4/5" />
              <Skeleton className="h-3 w-1/2" />
            </View>
          </View>
          <View className="flex-row items-center justify-between">
            <Skeleton className="h-6 w-32" />
            <Skeleton className="h-2 w-20" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  )
}
