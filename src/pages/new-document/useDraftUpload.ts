import { useMutation } from '@tanstack/react-query'
import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { LocalFile } from '@/adapters/files'
import { useUploadDraftMutation } from '@/api/drafts'
import type { Document } from '@/api/types'
import { useRetryMessage } from '@/components/useRetryMessage'
import { hasErrorCode, isFileRefusal } from '@/core/errors'
import { useFormatters } from '@/core/formatting'
import { useAdapters } from '@/dependencies'

import { findFileRefusal, MAX_UPLOAD_MEGABYTES } from './pickedFile'

export interface DraftUploadState {
  file: LocalFile | undefined
  /** Why `file` cannot be used, as text for the user. */
  refusal: string | null
  /** Why the last pick or upload failed, when a retry can succeed. */
  failure: string | null
  /** From 0 to 1 during an upload, otherwise null. */
  uploadedFraction: number | null
  uploadedDocument: Document | undefined
  pickFile: () => void
  upload: (title: string) => void
  cancel: () => void
}

/** Picks a PDF and uploads it as a new draft, or in place of the file of `replaceDocumentId`. */
export function useDraftUpload(
  replaceDocumentId: string | undefined,
  onPick: (file: LocalFile) => void,
): DraftUploadState {
  const { t } = useTranslation('send')
  const { device, files } = useAdapters()
  const { formatFileSize } = useFormatters()
  const uploadDraft = useUploadDraftMutation()
  const [selection, setSelection] = useState<{ file: LocalFile; draftId: string }>()
  const [fraction, setFraction] = useState(0)
  const controllerRef = useRef<AbortController>(null)
  const file = selection?.file

  useEffect(
    () => () => {
      controllerRef.current?.abort()
      if (file) files.removeTemporary(file.uri)
    },
    [file, files],
  )

  const picker = useMutation({
    mutationFn: () => files.pickPdf(),
    onSuccess(pickedFile) {
      if (!pickedFile) return
      uploadDraft.reset()
      setSelection({ file: pickedFile, draftId: device.createUuid() })
      onPick(pickedFile)
    },
  })

  function getRefusal(): string | null {
    if (isFileRefusal(uploadDraft.error)) return uploadDraft.error.message
    const refusal = file && findFileRefusal(file)
    if (!refusal) return null
    return t(`newDocument.refusals.${refusal}`, {
      size: formatFileSize(file.sizeBytes),
      maxMegabytes: MAX_UPLOAD_MEGABYTES,
    })
  }

  const error = picker.error ?? uploadDraft.error
  const isRetryable = error !== null && !isFileRefusal(error) && !hasErrorCode(error, 'cancelled')
  const failure = useRetryMessage(isRetryable ? error : null)

  return {
    file,
    refusal: getRefusal(),
    failure,
    uploadedFraction: uploadDraft.isPending || uploadDraft.isSuccess ? fraction : null,
    uploadedDocument: uploadDraft.data,
    pickFile: () => picker.mutate(),
    upload(title) {
      if (!selection || uploadDraft.isPending) return
      controllerRef.current = new AbortController()
      setFraction(0)
      uploadDraft.mutate({
        file: selection.file,
        target: replaceDocumentId
          ? { documentId: replaceDocumentId }
          : { title, draftId: selection.draftId },
        signal: controllerRef.current.signal,
        onProgress: setFraction,
      })
    },
    cancel: () => controllerRef.current?.abort(),
  }
}
