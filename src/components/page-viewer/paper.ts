import type { ViewStyle } from 'react-native'

import { palettes, PAPER_COLOR } from '@/theme'

/** A page is white in both themes, so what is drawn on it takes the light palette. */
export const PAPER_PALETTE = palettes.light

export const PAPER_STYLE: ViewStyle = {
  backgroundColor: PAPER_COLOR,
  boxShadow: '0 1px 6px rgba(20, 35, 60, 0.14)',
}
