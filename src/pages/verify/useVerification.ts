import { useMutation } from '@tanstack/react-query'
import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { LocalFile } from '@/adapters/files'
import type { Verification } from '@/api/types'
import { useVerifyFile } from '@/api/verification'
import { ApiError, hasErrorCode, useErrorMessage } from '@/core/errors'
import { useAdapters } from '@/dependencies'
import { showToast } from '@/ui'

const MAX_FILE_SIZE_MIB = 40
const MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_MIB * 1024 * 1024

interface VerificationState {
  file: LocalFile | null
  /** The uploaded fraction, from 0 to 1, while the check runs; else null. */
  progress: number | null
  verification: Verification | undefined
  error: Error | null
  chooseFile(): Promise<void>
  retry(): void
  cancel(): void
}

/** Picks a PDF, and has the server check its signatures. */
export function useVerification(): VerificationState {
  const { t } = useTranslation('verify')
  const adapters = useAdapters()
  const verifyFile = useVerifyFile()
  const getErrorMessage = useErrorMessage()
  const [progress, setProgress] = useState(0)
  const controllerRef = useRef<AbortController | null>(null)

  const { mutate, variables, isPending, data, error } = useMutation({
    async mutationFn({ uri, sizeBytes }: LocalFile) {
      if (sizeBytes > MAX_FILE_SIZE_BYTES) {
        const message = t('tooLarge', { limit: MAX_FILE_SIZE_MIB })
        throw new ApiError({ status: 413, code: 'file_too_large', message })
      }
      controllerRef.current = new AbortController()
      setProgress(0)
      return verifyFile(uri, { signal: controllerRef.current.signal, onProgress: setProgress })
    },
    onSuccess: ({ verdict }) =>
      verdict === 'valid' ? adapters.haptics.playSuccess() : adapters.haptics.playError(),
  })

  useEffect(() => {
    if (variables) return () => adapters.files.removeTemporary(variables.uri)
  }, [variables, adapters])
  useEffect(() => () => controllerRef.current?.abort(), [])

  const isCancelled = hasErrorCode(error, 'cancelled')
  return {
    file: isCancelled ? null : (variables ?? null),
    progress: isPending ? progress : null,
    verification: data,
    error: isCancelled ? null : error,
    async chooseFile() {
      try {
        const file = await adapters.files.pickPdf()
        if (file) mutate(file)
      } catch (pickError) {
        showToast(getErrorMessage(pickError), 'danger')
      }
    },
    retry: () => variables && mutate(variables),
    cancel: () => controllerRef.current?.abort(),
  }
}
