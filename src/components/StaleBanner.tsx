import type { UseQueryResult } from '@tanstack/react-query'
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useFormatters } from '@/core/formatting'
import { useIsOnline } from '@/dependencies'
import { Banner } from '@/ui'

interface StaleBannerProps {
  query: Pick<UseQueryResult, 'data' | 'dataUpdatedAt' | 'isRefetchError'> & { refetch(): unknown }
  className?: string
}

/** States the time of the cached `query.data`, while offline or after a failed refetch. */
export function StaleBanner({ query, className }: StaleBannerProps): ReactElement | null {
  const { t } = useTranslation(['document', 'ui'])
  const { formatShortDateTime } = useFormatters()
  const isOnline = useIsOnline()
  if (query.data === undefined || (isOnline && !query.isRefetchError)) return null

  const time = formatShortDateTime(query.dataUpdatedAt)
  return isOnline ? (
    <Banner
      tone="warning"
      message={t('stale.failed', { time })}
      actionLabel={t('ui:retry')}
      onAction={() => query.refetch()}
      className={className}
    />
  ) : (
    <Banner
      tone="warning"
      icon={CloudSlashIcon}
      message={t('stale.offline', { time })}
      className={className}
    />
  )
}
