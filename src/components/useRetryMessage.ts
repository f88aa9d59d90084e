import { useTranslation } from 'react-i18next'

import { hasErrorCode, useErrorMessage } from '@/core/errors'
import { useIsOnline } from '@/dependencies'

/**
 * Returns the text for a failure that stays on screen until a retry, or null without `error`.
 * It stops saying "Needs connection" once the connection is back.
 */
export function useRetryMessage(error: unknown): string | null {
  const { t } = useTranslation('common')
  const getErrorMessage = useErrorMessage()
  const isOnline = useIsOnline()
  if (!error) return null
  return isOnline && hasErrorCode(error, 'needs_connection')
    ? t('errors.interrupted')
    : getErrorMessage(error)
}
