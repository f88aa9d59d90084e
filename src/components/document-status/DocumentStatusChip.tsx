import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { StatusChip } from '@/ui'

import { getStatusKey, statusAppearances, type StatusSource } from './documentStatus'

type DocumentStatusChipProps = { document: StatusSource; className?: string }

export function DocumentStatusChip({ document, className }: DocumentStatusChipProps): ReactElement {
  const { t } = useTranslation('document')
  const statusKey = getStatusKey(document, new Date())
  return (
    <StatusChip
      label={t(`status.${statusKey}`)}
      {...statusAppearances[statusKey]}
      className={className}
    />
  )
}
