import { useTranslation } from 'react-i18next'

import { useIsOnline } from '@/dependencies'

/** Returns "Needs connection" while offline, as the `disabledReason` of a button; else null. */
export function useOfflineReason(): string | null {
  const { t } = useTranslation('common')
  return useIsOnline() ? null : t('needsConnection')
}
