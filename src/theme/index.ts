export type { ColorToken, Tone } from './colors'
export {
  CERTIFICATE_GRADIENTS,
  getRecipientColor,
  palettes,
  PAPER_COLOR,
  SIGNATURE_INK_COLOR,
  toneTokens,
} from './colors'
export { fontAssets } from './fontAssets'
export { ThemeProvider, useTheme } from './ThemeProvider'
export { fontFamilies, MAX_FONT_SCALE, typeStyles } from './typography'
export { useNavigationTheme } from './useNavigationTheme'
