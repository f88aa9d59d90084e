import { type ReactElement, useState } from 'react'
import { Platform, View } from 'react-native'
import Pdf from 'react-native-pdf'

import type { PdfPageProps } from '../pdfPage'

/** Draws one page with react-native-pdf, in a new native view for each file, page and size. */
export function NativePdfPage(props: PdfPageProps): ReactElement {
  const { uri, pageNumber, width, height } = props
  return <SinglePagePdf key={`${uri} ${pageNumber} ${width} ${height}`} {...props} />
}

/** Both native views load the file again when a prop of `Pdf` changes, so none ever does. */
function SinglePagePdf({ uri, pageNumber, width, height, onError }: PdfPageProps): ReactElement {
  const [nativeView, setNativeView] = useState({ key: 0, hasLoaded: false })

  // On Android, a `singlePage` view overwrites `page` with 1 once it has loaded, and loads again
  // when its screen returns to the front. Only a new view then shows `pageNumber`.
  const handleLoad = (): void =>
    setNativeView(({ key, hasLoaded }) =>
      hasLoaded && Platform.OS === 'android' && pageNumber > 1
        ? { key: key + 1, hasLoaded: false }
        : { key, hasLoaded: true },
    )

  // On iOS, the first layout takes its scale from page 1, which may have another size. Each later
  // layout takes it from the current page, so the view reaches its height only after loading.
  const isAwaitingLayout = Platform.OS === 'ios' && pageNumber > 1 && !nativeView.hasLoaded

  return (
    <View
      testID={`pdf-page-${pageNumber}`}
      style={{
        position: 'absolute',
        width,
        height: isAwaitingLayout ? height - 1 : height,
        pointerEvents: 'none',
      }}
    >
      <Pdf
        key={nativeView.key}
        source={{ uri }}
        page={pageNumber}
        singlePage
        spacing={0}
        maxScale={1}
        enableAnnotationRendering
        trustAllCerts={false}
        renderActivityIndicator={() => <View />}
        onLoadComplete={handleLoad}
        onError={onError}
        style={{ flex: 1, backgroundColor: 'transparent' }}
      />
    </View>
  )
}
