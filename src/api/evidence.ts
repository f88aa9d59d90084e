import type { LocalFile } from '@/adapters/files'
import { useDependencies } from '@/dependencies'

import type { TransferOptions } from './operationTypes'
import type { Document } from './types'

const EVIDENCE_PATHS = {
  signed: '/documents/{id}/signed-file',
  audit: '/documents/{id}/audit-certificate',
} as const

export type EvidenceType = keyof typeof EVIDENCE_PATHS

interface EvidenceFiles {
  findCached(type: EvidenceType): LocalFile | null
  download(type: EvidenceType, options: TransferOptions & { fileName: string }): Promise<LocalFile>
}

/** The signed PDF and the audit certificate of `document`. */
export function useEvidenceFiles(document: Document): EvidenceFiles {
  const { adapters, api, i18n } = useDependencies()
  const { id, accountId, updatedAt, auditEvents } = document

  // Each change to either file adds an audit event, so a cached file is never out of date.
  const getCacheKey = (type: EvidenceType): string =>
    [type, id, Date.parse(updatedAt), auditEvents.length, i18n.language].join('-')

  return {
    findCached: (type) => adapters.files.findCached(getCacheKey(type)),
    download: (type, options) =>
      api.download(EVIDENCE_PATHS[type], {
        ...options,
        path: { id },
        accountId,
        cacheKey: getCacheKey(type),
      }),
  }
}
