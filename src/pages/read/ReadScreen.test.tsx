import {
  buildAllowedActions,
  buildDocument,
  buildRecipient,
  buildRefusedAction,
} from '@dev/testing/documentBuilders'
import { A4 } from '@dev/testing/draftRoutes'
import { createRefusal } from '@dev/testing/FakeApi'
import { layOutViewer } from '@dev/testing/gestures'
import { renderScreen } from '@dev/testing/renderScreen'
import type { TestOptions } from '@dev/testing/testDependencies'
import { act, screen } from '@testing-library/react-native'
import { useEffect } from 'react'

import type { DownloadRequest } from '@/adapters/files'
import type { PdfPageProps } from '@/adapters/pdfPage'

import { ReadScreen } from './ReadScreen'

const longDocument = buildDocument({ pageCount: 100, pages: Array(100).fill(A4) })

function renderReader(document = longDocument, pageNumber = 1, options: TestOptions = {}) {
  return renderScreen(ReadScreen, {
    params: { documentId: document.id, pageNumber },
    routes: { 'GET /documents/{id}': document },
    ...options,
  })
}

function listMountedPages() {
  return screen
    .getAllByTestId(/^pdf-page-/, { includeHiddenElements: true })
    .map((page) => page.props.testID)
}

it('mounts only the current page and its neighbors', async () => {
  renderReader(longDocument, 50)

  await layOutViewer()

  expect(listMountedPages()).toEqual(['pdf-page-49', 'pdf-page-50', 'pdf-page-51'])
})

it('hides the pages once the server no longer finds the document', async () => {
  const { api, dependencies } = renderReader()
  await layOutViewer()
  api.setRoute('GET /documents/{id}', createRefusal(404, 'not_found', 'Not found.'))

  await act(() => dependencies.queryClient.invalidateQueries({ queryKey: ['documents'] }))

  expect(await screen.findByText('This document is not here')).toBeOnTheScreen()
  expect(screen.queryByTestId('page-viewport')).toBeNull()
})

it('turns the page with the next button', async () => {
  const { user } = renderReader()
  await layOutViewer()

  await user.press(screen.getByRole('button', { name: 'Next page' }))

  expect(screen.getByText('Page 2 of 100')).toBeOnTheScreen()
})

it('opens the page that is chosen in the grid', async () => {
  const { user } = renderReader()
  await layOutViewer()

  await user.press(screen.getByRole('button', { name: 'Show all pages' }))
  await user.press(await screen.findByRole('button', { name: 'Page 5' }))

  expect(screen.getByText('Page 5 of 100')).toBeOnTheScreen()
})

it('draws the page again at the zoomed size', async () => {
  const PdfPage = jest.fn((_props: PdfPageProps) => <></>)
  const { user } = renderReader(buildDocument(), 1, {
    configureAdapters: (adapters) => Object.assign(adapters, { PdfPage }),
  })
  await layOutViewer()

  await user.press(screen.getByRole('button', { name: 'Zoom in' }))

  expect(PdfPage.mock.lastCall?.[0].width).toBeCloseTo(2 * 357)
})

it('shows the stamp of a recipient who has signed', async () => {
  const signer = buildRecipient({
    name: 'Budi Santoso',
    isMe: false,
    state: 'signed',
    signatureImage: { path: 'M0 0L9 9', width: 9, height: 9, strokeWidth: 1 },
    signedLabelText: 'Signed electronically',
    signedTimeText: '10 Jan 2027 09:29 WIB',
  })
  renderReader(buildDocument({ recipients: [signer] }))

  await layOutViewer()

  expect(screen.getByRole('img', { name: 'Signed by Budi Santoso' })).toBeOnTheScreen()
})

it('says why a document cannot be read, and does not download it', async () => {
  const read = buildRefusedAction('identity_not_verified', 'Verify your identity first.')
  const { adapters } = renderReader(
    buildDocument({ allowedActions: buildAllowedActions({ read }) }),
  )

  expect(await screen.findByText('Verify your identity first.')).toBeOnTheScreen()
  expect(adapters.files.download).not.toHaveBeenCalled()
})

it('offers a fresh copy when a page cannot be drawn', async () => {
  function FailingPage({ onError }: PdfPageProps) {
    useEffect(() => onError(new Error('Load pdf failed')), [onError])
    return <></>
  }
  const { adapters, user } = renderReader(buildDocument(), 1, {
    configureAdapters: (fakes) => Object.assign(fakes, { PdfPage: FailingPage }),
  })
  await layOutViewer()

  await user.press(await screen.findByRole('button', { name: 'Try again' }))

  expect(adapters.files.download).toHaveBeenCalledTimes(2)
})

describe('during a download', () => {
  async function startDownload() {
    const context = renderReader(longDocument, 1, {
      configureAdapters: ({ files }) => files.download.mockReturnValueOnce(new Promise(() => {})),
    })
    await screen.findByText('Downloading the document')
    const request = context.adapters.files.download.mock.lastCall?.[0] as DownloadRequest
    return { ...context, request }
  }

  beforeEach(() => jest.useFakeTimers())
  afterEach(() => jest.useRealTimers())

  it('shows the progress', async () => {
    const { request } = await startDownload()

    act(() => request.onProgress(0.4))

    expect(await screen.findByText('40%')).toBeOnTheScreen()
  })

  it('aborts the request on Cancel', async () => {
    const { request, user } = await startDownload()

    await user.press(screen.getByRole('button', { name: 'Cancel' }))

    expect(await screen.findByText('Download stopped')).toBeOnTheScreen()
    expect(request.signal.aborted).toBe(true)
  })
})
