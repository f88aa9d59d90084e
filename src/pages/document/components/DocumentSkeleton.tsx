import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Card, ListRowSkeleton, Skeleton, SkeletonGroup } from '@/ui'

export function DocumentSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Card className="flex-row gap-4">
        <Skeleton className="h-31 w-22" />
        <View className="flex-1 gap-3">
          <Skeleton className="h-6 w-28" />
          <Skeleton className="h-5 w-full" />
          <Skeleton className="h-3 w-3/4" />
        </View>
      </Card>
      <Card>
        <Skeleton className="mb-2 h-5 w-24" />
        <ListRowSkeleton />
        <ListRowSkeleton />
        <ListRowSkeleton />
      </Card>
    </SkeletonGroup>
  )
}
