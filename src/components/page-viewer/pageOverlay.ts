import type { ReactNode } from 'react'

import type { Size } from './geometry'

/** A page as it is laid out on screen. */
export interface PageLayout {
  /** One-based. */
  pageNumber: number
  /** As displayed, in PDF points. */
  pageSize: Size
  /** On screen, in points. */
  layoutSize: Size
  /** False for a neighboring page and in the grid, where an overlay must hold no controls. */
  isInteractive: boolean
}

/** Renders absolutely positioned content over a page. */
export type OverlayRenderer = (page: PageLayout) => ReactNode
