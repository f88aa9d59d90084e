import { useNavigation } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import type { UseQueryResult } from '@tanstack/react-query'
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { QueryListStates } from '@/components/QueryListStates'
import { useFormatters } from '@/core/formatting'
import {
  Avatar,
  Card,
  EmptyState,
  Screen,
  StatusChip,
  type StatusChipProps,
  Text,
  useRefreshControl,
} from '@/ui'

export interface QueueEntry {
  userName: string
  description: string
  time: string
  status: StatusChipProps | null
  onPress: () => void
}

interface QueueScreenProps<Item> {
  title: string
  emptyTitle: string
  emptyMessage: string
  query: UseQueryResult<Item[]>
  describeItem: (item: Item) => QueueEntry
}

/** A list of people who wait for staff. */
export function QueueScreen<Item>({
  title,
  emptyTitle,
  emptyMessage,
  query,
  describeItem,
}: QueueScreenProps<Item>): ReactElement {
  const navigation = useNavigation()
  const refreshControl = useRefreshControl(query.refetch)
  return (
    <Screen title={title} onBack={navigation.goBack} isScrollable={false}>
      <QueryListStates query={query} />
      {query.data?.length === 0 && (
        <EmptyState
          icon={CheckCircleIcon}
          tone="success"
          title={emptyTitle}
          message={emptyMessage}
        />
      )}
      {query.data && query.data.length > 0 && (
        <FlashList
          data={query.data}
          refreshControl={refreshControl}
          renderItem={({ item }) => <QueueCard {...describeItem(item)} />}
        />
      )}
    </Screen>
  )
}

function QueueCard({ userName, description, time, status, onPress }: QueueEntry): ReactElement {
  const { formatRelativeTime } = useFormatters()
  return (
    <Card onPress={onPress} className="mb-3 flex-row gap-3">
      <Avatar name={userName} size={44} />
      <View className="flex-1 items-start gap-1">
        <View className="flex-row items-baseline gap-2 self-stretch">
          <Text variant="subheading" numberOfLines={1} className="flex-1">
            {userName}
          </Text>
          <Text variant="caption" color="muted">
            {formatRelativeTime(time)}
          </Text>
        </View>
        <Text color="muted" numberOfLines={2} className="max-w-full">
          {description}
        </Text>
        {status && <StatusChip {...status} />}
      </View>
    </Card>
  )
}
