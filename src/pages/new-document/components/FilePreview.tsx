import { type ReactElement, useState } from 'react'
import { View } from 'react-native'

import { PAPER_STYLE } from '@/components/page-viewer/paper'
import { useAdapters } from '@/dependencies'

/** A4. The size of the real page is unknown until the server has read the file. */
const PREVIEW_SIZE = { width: 210, height: 297 }

/** The first page of a picked file. It shows nothing for a file that the server will refuse. */
export function FilePreview({ uri }: { uri: string }): ReactElement | null {
  const { PdfPage } = useAdapters()
  const [hasError, setHasError] = useState(false)
  if (hasError) return null

  return (
    <View aria-hidden className="grow items-center justify-center py-3">
      <View className="overflow-hidden rounded-lg" style={[PAPER_STYLE, PREVIEW_SIZE]}>
        <PdfPage uri={uri} pageNumber={1} onError={() => setHasError(true)} {...PREVIEW_SIZE} />
      </View>
    </View>
  )
}
