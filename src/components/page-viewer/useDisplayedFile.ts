import { useState } from 'react'

import { type BaseFile, type BaseFileReference, useBaseFile } from '@/api/documentFile'

export interface DisplayedFile extends BaseFile {
  /** True when the PDF adapter could not draw the file. `file` is then undefined. */
  hasRenderError: boolean
  reportRenderError: () => void
}

/** The base file of `document`, for as long as its pages can be drawn. */
export function useDisplayedFile(document: BaseFileReference): DisplayedFile {
  const baseFile = useBaseFile(document)
  const [failedUri, setFailedUri] = useState<string>()
  const hasRenderError = failedUri !== undefined && failedUri === baseFile.file?.uri

  return {
    ...baseFile,
    file: hasRenderError ? undefined : baseFile.file,
    hasRenderError,
    reportRenderError: () => setFailedUri(baseFile.file?.uri),
    downloadAgain: () => {
      baseFile.downloadAgain()
      setFailedUri(undefined)
    },
  }
}
