import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Skeleton, SkeletonGroup } from '@/ui'

const LINE_CLASSES = ['w-full', 'w-full', 'w-11/12', 'w-2/3']

/** The shape of a page of text, which fills its parent. */
export function PageSkeleton(): ReactElement {
  return (
    <View className="my-2 min-h-40 flex-1 overflow-hidden rounded-lg bg-surface p-6">
      <SkeletonGroup className="gap-6">
        <Skeleton className="h-4 w-1/2 self-center" />
        {[0, 1, 2].map((paragraphIndex) => (
          <View key={paragraphIndex} className="gap-2.5">
            {LINE_CLASSES.map((widthClass, lineIndex) => (
              <Skeleton key={lineIndex} className={`h-2.5 ${widthClass}`} />
            ))}
          </View>
        ))}
      </SkeletonGroup>
    </View>
  )
}
