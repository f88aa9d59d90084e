import type { ComponentType } from 'react'

export interface PdfPageProps {
  /** Local file: `file://` on the phone, `blob:` in the browser. */
  uri: string
  /** One-based. */
  pageNumber: number
  /** Layout size in points. A page with another aspect ratio is fitted inside it. */
  width: number
  height: number
  onError: (error: Error) => void
}

/** Draws one PDF page with its annotations. Transparent until drawn; handles no touches. */
export type PdfPageComponent = ComponentType<PdfPageProps>
