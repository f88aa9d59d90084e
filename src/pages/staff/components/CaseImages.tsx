import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Image, Pressable, View } from 'react-native'

import { useCaseImageQuery } from '@/api/staffCases'
import type { StaffCase } from '@/api/types'
import { Card, Icon, Skeleton, Text } from '@/ui'

export function CaseImages({ staffCase }: { staffCase: StaffCase }): ReactElement {
  const { t } = useTranslation('staff')
  return (
    <Card title={t('case.images')}>
      <View className="-m-1 flex-row flex-wrap">
        {staffCase.images.map((image) => (
          <CaseImage key={image.index} caseId={staffCase.id} {...image} />
        ))}
      </View>
    </Card>
  )
}

interface CaseImageProps {
  caseId: string
  index: number
  label: string
}

/** A press switches between a thumbnail and the full width, or retries a failed download. */
function CaseImage({ caseId, index, label }: CaseImageProps): ReactElement {
  const query = useCaseImageQuery(caseId, index)
  const [isEnlarged, setIsEnlarged] = useState(index === 0)
  return (
    <View className="p-1" style={{ width: isEnlarged ? '100%' : '33.33%' }}>
      <Pressable
        role="button"
        aria-label={label}
        aria-expanded={isEnlarged}
        onPress={() => (query.isError ? void query.refetch() : setIsEnlarged(!isEnlarged))}
        className="items-center justify-center overflow-hidden rounded-2xl bg-surface-muted active:opacity-70"
        style={{ aspectRatio: isEnlarged ? 4 / 3 : 3 / 4 }}
      >
        {query.data && (
          <Image
            aria-hidden
            source={{ uri: query.data.uri }}
            resizeMode="contain"
            style={{ width: '100%', height: '100%' }}
          />
        )}
        {query.isPending && <Skeleton className="h-full w-full" />}
        {query.isError && <Icon icon={ArrowClockwiseIcon} color="danger" />}
      </Pressable>
      <Text aria-hidden variant="caption" color="muted" className="mt-1 text-center">
        {label}
      </Text>
    </View>
  )
}
