import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { TransferProgress } from '@/ui'

import type { EvidenceExport } from '../useEvidenceExport'

export function DownloadProgress({ evidence }: { evidence: EvidenceExport }): ReactElement {
  const { t } = useTranslation('document')
  return (
    <TransferProgress
      label={t('download.progress')}
      fraction={evidence.progress ?? 0}
      onCancel={evidence.cancelDownload}
    />
  )
}
