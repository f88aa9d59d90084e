import { act, render } from '@testing-library/react-native'
import Pdf, { type PdfProps } from 'react-native-pdf'

import { NativePdfPage } from './NativePdfPage'

jest.mock('react-native-pdf', () => jest.fn(() => null))

const getPdfProps = (): PdfProps => (Pdf as unknown as jest.Mock).mock.lastCall[0]

function renderPage(pageNumber: number) {
  render(
    <NativePdfPage
      uri="file:///a.pdf"
      pageNumber={pageNumber}
      width={300}
      height={424}
      onError={jest.fn()}
    />,
  )
}

it('draws one page with its annotations and no margin', () => {
  renderPage(3)

  expect(getPdfProps()).toMatchObject({
    page: 3,
    singlePage: true,
    spacing: 0,
    enableAnnotationRendering: true,
    style: { width: 300, height: 424 },
  })
})

it('turns off the default of trusting all certificates', () => {
  renderPage(1)

  expect(getPdfProps().trustAllCerts).toBe(false)
})

it('makes the library measure again once it has reached the page', () => {
  renderPage(3)
  const initialMaxScale = getPdfProps().maxScale

  act(() => getPdfProps().onPageChanged?.(3, 5))

  expect(getPdfProps().maxScale).not.toBe(initialMaxScale)
})
