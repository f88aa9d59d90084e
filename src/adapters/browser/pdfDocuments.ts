import type * as PdfJs from 'pdfjs-dist'

/** The web export serves pdf.js here, outside the bundle, with its worker, fonts and decoders. */
const PDFJS_BASE_URL = '/pdfjs/'

interface PdfEngine {
  library: typeof PdfJs
  worker: PdfJs.PDFWorker
}

interface OpenDocument {
  loadingTask: Promise<PdfJs.PDFDocumentLoadingTask>
  referenceCount: number
}

let engine: Promise<PdfEngine> | undefined
const openDocuments = new Map<string, OpenDocument>()

async function loadEngine(): Promise<PdfEngine> {
  try {
    const library: typeof PdfJs = await import(/* @metro-ignore */ `${PDFJS_BASE_URL}pdf.min.mjs`)
    library.GlobalWorkerOptions.workerSrc = `${PDFJS_BASE_URL}pdf.worker.min.mjs`
    return { library, worker: new library.PDFWorker() }
  } catch (error) {
    engine = undefined
    throw error
  }
}

async function createLoadingTask(url: string): Promise<PdfJs.PDFDocumentLoadingTask> {
  engine ??= loadEngine()
  const { library, worker } = await engine
  return library.getDocument({
    url,
    worker,
    cMapUrl: `${PDFJS_BASE_URL}cmaps/`,
    iccUrl: `${PDFJS_BASE_URL}iccs/`,
    standardFontDataUrl: `${PDFJS_BASE_URL}standard_fonts/`,
    wasmUrl: `${PDFJS_BASE_URL}wasm/`,
  })
}

/**
 * Opens the PDF at `uri` once for all callers. It stays open until every caller's `signal` has
 * aborted. Rejects when pdf.js or the file cannot be loaded.
 */
export async function openPdfDocument(
  uri: string,
  signal: AbortSignal,
): Promise<PdfJs.PDFDocumentProxy> {
  const entry = openDocuments.get(uri) ?? { loadingTask: createLoadingTask(uri), referenceCount: 0 }
  openDocuments.set(uri, entry)
  entry.referenceCount += 1
  const loadingTask = entry.loadingTask

  signal.addEventListener('abort', () => {
    // Deferred, so that a page which replaces another in the same commit finds the file open.
    setTimeout(() => {
      entry.referenceCount -= 1
      if (entry.referenceCount > 0) return
      openDocuments.delete(uri)
      void loadingTask.then(
        (task) => task.destroy(),
        () => undefined,
      )
    })
  })
  return (await loadingTask).promise
}
