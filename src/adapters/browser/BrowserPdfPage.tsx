import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react'

import type { PdfPageProps } from '../pdfPage'
import { openPdfDocument } from './pdfDocuments'

/** Safari draws nothing on a canvas above 4096 × 4096 pixels. */
const MAX_CANVAS_PIXEL_COUNT = 4096 * 4096

async function renderPage(
  { uri, pageNumber, width, height }: Omit<PdfPageProps, 'onError'>,
  signal: AbortSignal,
): Promise<HTMLCanvasElement> {
  const page = await (await openPdfDocument(uri, signal)).getPage(pageNumber)
  signal.throwIfAborted()
  const pixelRatio = Math.min(
    devicePixelRatio,
    Math.sqrt(MAX_CANVAS_PIXEL_COUNT / (width * height)),
  )
  const pageSize = page.getViewport({ scale: 1 })
  const scale = pixelRatio * Math.min(width / pageSize.width, height / pageSize.height)
  const viewport = page.getViewport({ scale })
  const canvas = document.createElement('canvas')
  canvas.width = Math.floor(viewport.width)
  canvas.height = Math.floor(viewport.height)
  canvas.style.cssText = 'display: block; width: 100%; height: 100%; object-fit: contain'
  const renderTask = page.render({ canvas, viewport })
  signal.addEventListener('abort', () => renderTask.cancel())
  await renderTask.promise
  return canvas
}

/** Draws one page with pdf.js. The canvas is attached only when it is complete. */
export function BrowserPdfPage({
  uri,
  pageNumber,
  width,
  height,
  onError,
}: PdfPageProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null)
  const reportError = useEffectEvent(onError)

  useEffect(() => {
    const controller = new AbortController()
    renderPage({ uri, pageNumber, width, height }, controller.signal).then(
      (canvas) => containerRef.current?.replaceChildren(canvas),
      (error: Error) => {
        if (!controller.signal.aborted) reportError(error)
      },
    )
    return () => controller.abort()
  }, [uri, pageNumber, width, height])

  return (
    <div
      ref={containerRef}
      data-testid={`pdf-page-${pageNumber}`}
      style={{ position: 'absolute', width, height, pointerEvents: 'none' }}
    />
  )
}
