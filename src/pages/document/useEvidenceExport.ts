import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { LocalFile } from '@/adapters/files'
import type { Document } from '@/api/types'
import { hasErrorCode, useErrorMessage } from '@/core/errors'
import { createFileName } from '@/core/fileName'
import { useDependencies } from '@/dependencies'
import { showToast } from '@/ui'

const PDF_MIME_TYPE = 'application/pdf'

const EVIDENCE_PATHS = {
  signed: '/documents/{id}/signed-file',
  audit: '/documents/{id}/audit-certificate',
} as const

type EvidenceType = keyof typeof EVIDENCE_PATHS

export interface EvidenceExport {
  /** From 0 to 1 during a download, else null. */
  progress: number | null
  isCached(type: EvidenceType): boolean
  /** Reports a failure in a toast, and never rejects. */
  exportFile(type: EvidenceType, method: 'save' | 'share'): Promise<void>
  cancelDownload(): void
}

/** Saves or shares the signed PDF and the audit certificate of `document`. */
export function useEvidenceExport(document: Document): EvidenceExport {
  const { t, i18n } = useTranslation('document')
  const { api, adapters } = useDependencies()
  const getErrorMessage = useErrorMessage()
  const [progress, setProgress] = useState<number | null>(null)
  const controllerRef = useRef<AbortController | null>(null)
  const { id, accountId, title, updatedAt, auditEvents } = document

  // Each change to either file adds an audit event, so a cached file is never out of date.
  const getCacheKey = (type: EvidenceType): string =>
    [type, id, Date.parse(updatedAt), auditEvents.length, i18n.language].join('-')

  async function downloadFile(type: EvidenceType): Promise<LocalFile> {
    controllerRef.current = new AbortController()
    setProgress(0)
    try {
      return await api.download(EVIDENCE_PATHS[type], {
        path: { id },
        accountId,
        cacheKey: getCacheKey(type),
        fileName: createFileName(t(`download.${type}FileName`, { title }), 'pdf'),
        signal: controllerRef.current.signal,
        onProgress: setProgress,
      })
    } finally {
      controllerRef.current = null
      setProgress(null)
    }
  }

  return {
    progress,
    isCached: (type) => adapters.files.findCached(getCacheKey(type)) !== null,
    cancelDownload: () => controllerRef.current?.abort(),
    async exportFile(type, method) {
      if (controllerRef.current) return
      try {
        const file = adapters.files.findCached(getCacheKey(type)) ?? (await downloadFile(type))
        if (method === 'share') await adapters.sharing.share(file, PDF_MIME_TYPE)
        else if (await adapters.sharing.save(file, PDF_MIME_TYPE)) showToast(t('download.done'))
      } catch (error) {
        if (!hasErrorCode(error, 'cancelled')) showToast(getErrorMessage(error), 'danger')
      }
    },
  }
}
