import { fireEvent, render, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import Pdf from 'react-native-pdf'

import { NativePdfPage } from './NativePdfPage'

jest.mock('react-native-pdf', () => 'Pdf')

const SIZE = { width: 300, height: 424 }

function renderPage(platform: 'android' | 'ios', pageNumber: number) {
  jest.replaceProperty(Platform, 'OS', platform)
  render(
    <NativePdfPage uri="file:///a.pdf" pageNumber={pageNumber} onError={jest.fn()} {...SIZE} />,
  )
}

const getPdf = () => screen.UNSAFE_getByType(Pdf)
const completeLoad = () => fireEvent(getPdf(), 'loadComplete')

afterEach(() => jest.restoreAllMocks())

it('draws one page with its annotations and no margin', () => {
  renderPage('android', 3)

  expect(getPdf().props).toMatchObject({
    page: 3,
    singlePage: true,
    spacing: 0,
    enableAnnotationRendering: true,
  })
})

it('turns off the default of trusting all certificates', () => {
  renderPage('android', 1)

  expect(getPdf().props.trustAllCerts).toBe(false)
})

describe('on Android', () => {
  it('keeps the native view after its first load', () => {
    renderPage('android', 3)
    const firstView = getPdf()

    completeLoad()

    expect(getPdf() === firstView).toBe(true)
  })

  it('replaces a native view that has loaded again, since it then shows page 1', () => {
    renderPage('android', 3)
    const firstView = getPdf()
    completeLoad()

    completeLoad()

    expect(getPdf() === firstView).toBe(false)
  })
})

describe('on iOS', () => {
  it('lays the view out again once it is at the page', () => {
    renderPage('ios', 3)
    expect(screen.getByTestId('pdf-page-3')).not.toHaveStyle(SIZE)

    completeLoad()

    expect(screen.getByTestId('pdf-page-3')).toHaveStyle(SIZE)
  })

  it('changes no prop after loading, which would load page 1 and take its scale', () => {
    renderPage('ios', 3)
    const initialProps = JSON.stringify(getPdf().props)

    completeLoad()

    expect(JSON.stringify(getPdf().props)).toBe(initialProps)
  })
})
