import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash'
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from './EmptyState'

type ErrorStateProps = {
  title?: string
  /** Replaced by advice about the connection when `isOffline`. */
  message: string
  onRetry?: () => void
  isRetrying?: boolean
  isOffline?: boolean
  className?: string
}

/** Replaces content that failed to load. */
export function ErrorState({
  title,
  message,
  onRetry,
  isRetrying,
  isOffline = false,
  className,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation('ui')
  return (
    <EmptyState
      icon={isOffline ? CloudSlashIcon : WarningCircleIcon}
      tone={isOffline ? 'warning' : 'danger'}
      title={title ?? t(isOffline ? 'offlineTitle' : 'errorTitle')}
      message={isOffline ? t('offlineMessage') : message}
      actionLabel={t('retry')}
      onAction={onRetry}
      isActionLoading={isRetrying}
      className={className}
    />
  )
}
