import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { LocalFile } from '@/adapters/files'
import { type EvidenceType, useEvidenceFiles } from '@/api/evidence'
import type { Document } from '@/api/types'
import { hasErrorCode, useErrorMessage } from '@/core/errors'
import { createFileName } from '@/core/fileName'
import { useAdapters } from '@/dependencies'
import { showToast } from '@/ui'

const PDF_MIME_TYPE = 'application/pdf'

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
  const { t } = useTranslation('document')
  const { sharing } = useAdapters()
  const evidenceFiles = useEvidenceFiles(document)
  const getErrorMessage = useErrorMessage()
  const [progress, setProgress] = useState<number | null>(null)
  const controllerRef = useRef<AbortController | null>(null)
  const { title } = document

  async function downloadFile(type: EvidenceType): Promise<LocalFile> {
    controllerRef.current = new AbortController()
    setProgress(0)
    try {
      return await evidenceFiles.download(type, {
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
    isCached: (type) => evidenceFiles.findCached(type) !== null,
    cancelDownload: () => controllerRef.current?.abort(),
    async exportFile(type, method) {
      if (controllerRef.current) return
      try {
        const file = evidenceFiles.findCached(type) ?? (await downloadFile(type))
        if (method === 'share') await sharing.share(file, PDF_MIME_TYPE)
        else if (await sharing.save(file, PDF_MIME_TYPE)) showToast(t('download.done'))
      } catch (error) {
        if (!hasErrorCode(error, 'cancelled')) showToast(getErrorMessage(error), 'danger')
      }
    },
  }
}
