import { SealWarningIcon } from 'phosphor-react-native/src/icons/SealWarning'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/ui'

/** Blocks signing after a hash mismatch, found by the device or by the server. */
export function DocumentChanged({
  onDownloadAgain,
}: {
  onDownloadAgain: () => void
}): ReactElement {
  const { t } = useTranslation('sign')
  return (
    <EmptyState
      icon={SealWarningIcon}
      tone="danger"
      title={t('changed.title')}
      message={t('changed.message')}
      actionLabel={t('changed.action')}
      onAction={onDownloadAgain}
    />
  )
}
