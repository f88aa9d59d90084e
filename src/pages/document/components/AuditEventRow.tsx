import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { AuditEvent } from '@/api/types'
import { useFormatters } from '@/core/formatting'
import { IconTile, Text } from '@/ui'

import { auditAppearances, describeAuditEvent } from '../auditEvents'

/** About 10 metres. */
const COORDINATE_DIGIT_COUNT = 4

interface AuditEventRowProps {
  event: AuditEvent
  isLast: boolean
}

export function AuditEventRow({ event, isLast }: AuditEventRowProps): ReactElement {
  const { t } = useTranslation('document')
  const { formatDateTime } = useFormatters()
  const { ip, lat, lng, note } = event
  const coordinates =
    lat !== null &&
    lng !== null &&
    [lat, lng].map((degrees) => degrees.toFixed(COORDINATE_DIGIT_COUNT)).join(', ')
  const origin = [ip && t('audit.ip', { ip }), coordinates].filter(Boolean).join(' · ')

  return (
    <View className="flex-row gap-3">
      <View className="items-center">
        <IconTile {...auditAppearances[event.action]} size="small" />
        {!isLast && <View className="my-1 w-0.5 flex-1 rounded-full bg-border" />}
      </View>
      <View className={isLast ? 'flex-1 gap-0.5' : 'flex-1 gap-0.5 pb-5'}>
        <Text variant="label">{describeAuditEvent(event, t)}</Text>
        <Text variant="caption" color="muted">
          {formatDateTime(event.at)}
        </Text>
        {origin ? (
          <Text selectable variant="caption" color="muted">
            {origin}
          </Text>
        ) : null}
        {note ? (
          <View className="mt-1.5 rounded-xl bg-background px-3 py-2">
            <Text selectable>{note}</Text>
          </View>
        ) : null}
      </View>
    </View>
  )
}
