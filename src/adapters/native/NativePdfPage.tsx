import { type ReactElement, useState } from 'react'
import { View } from 'react-native'
import Pdf from 'react-native-pdf'

import type { PdfPageProps } from '../pdfPage'

/** Draws one page with react-native-pdf, which fits a page to its view only when it loads. */
export function NativePdfPage(props: PdfPageProps): ReactElement {
  const { uri, pageNumber, width, height } = props
  return (
    <View style={{ position: 'absolute', width, height, pointerEvents: 'none' }}>
      <FittedPdf key={`${uri} ${pageNumber} ${width} ${height}`} {...props} />
    </View>
  )
}

function FittedPdf({ uri, pageNumber, width, height, onError }: PdfPageProps): ReactElement {
  // On iOS the library takes its scale from the first page before it goes to `page`, which is
  // wrong when page sizes differ. A change of `maxScale` makes it measure the current page.
  const [isAtRequestedPage, setIsAtRequestedPage] = useState(pageNumber === 1)
  return (
    <Pdf
      source={{ uri }}
      page={pageNumber}
      singlePage
      spacing={0}
      maxScale={isAtRequestedPage ? 1 : 2}
      enableAnnotationRendering
      enableTextSelection={false}
      trustAllCerts={false}
      renderActivityIndicator={() => <View />}
      onPageChanged={(currentPageNumber) => {
        if (currentPageNumber === pageNumber) setIsAtRequestedPage(true)
      }}
      onError={onError}
      style={{ width, height, backgroundColor: 'transparent' }}
    />
  )
}
