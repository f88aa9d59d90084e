import { useState } from 'react'

import { useBackHandler } from '@/ui'

import { clamp } from './geometry'

export interface PageNavigation {
  /** One-based. */
  pageNumber: number
  isGridVisible: boolean
  /** Also closes the grid. */
  goToPage: (pageNumber: number) => void
  toggleGrid: () => void
}

/** Holds the viewer's position. Android's back button closes the grid before it leaves. */
export function usePageNavigation(pageCount: number, initialPageNumber = 1): PageNavigation {
  const [pageNumber, setPageNumber] = useState(initialPageNumber)
  const [isGridVisible, setIsGridVisible] = useState(false)
  useBackHandler(() => setIsGridVisible(false), isGridVisible)

  return {
    pageNumber: clamp(pageNumber, 1, pageCount),
    isGridVisible,
    goToPage: (nextPageNumber) => {
      setPageNumber(nextPageNumber)
      setIsGridVisible(false)
    },
    toggleGrid: () => setIsGridVisible(!isGridVisible),
  }
}
