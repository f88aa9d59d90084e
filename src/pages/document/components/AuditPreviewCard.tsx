import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Document } from '@/api/types'
import { useFormatters } from '@/core/formatting'
import { Button, Card, Icon, Text } from '@/ui'

import { auditAppearances, describeAuditEvent } from '../auditEvents'

const PREVIEW_EVENT_COUNT = 3

export function AuditPreviewCard({ document }: { document: Document }): ReactElement {
  const { t } = useTranslation('document')
  const { formatRelativeTime } = useFormatters()
  const navigation = useNavigation()
  const { id, auditEvents } = document

  return (
    <Card
      title={t('audit.title')}
      action={
        <Button
          variant="text"
          size="small"
          label={t('audit.showAll', { count: auditEvents.length })}
          onPress={() => navigation.navigate('AuditTrail', { documentId: id })}
          className="-my-3 -mr-3 shrink"
        />
      }
    >
      <View className="gap-3">
        {auditEvents.slice(0, PREVIEW_EVENT_COUNT).map((event) => (
          <View key={event.id} className="flex-row gap-3">
            <Icon icon={auditAppearances[event.action].icon} color="foregroundMuted" />
            <Text className="flex-1">{describeAuditEvent(event, t)}</Text>
            <Text variant="caption" color="muted" className="mt-0.5">
              {formatRelativeTime(event.at)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  )
}
