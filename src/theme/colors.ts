export type ColorScheme = 'light' | 'dark'

const lightColors = {
  background: '#F5F7FA',
  surface: '#FFFFFF',
  surfaceMuted: '#EBEFF5',
  border: '#DDE3EC',
  foreground: '#14233C',
  foregroundMuted: '#586780',
  accent: '#0B5FB0',
  onAccent: '#FFFFFF',
  accentSubtle: '#E6F0FA',
  success: '#0A7350',
  successSubtle: '#E2F5EC',
  warning: '#9A4E00',
  warningSubtle: '#FFF1DD',
  danger: '#BE1E3A',
  dangerSubtle: '#FDE9EC',
}

export type ColorToken = keyof typeof lightColors
export type Palette = Record<ColorToken, string>

const darkColors: Palette = {
  background: '#0D131D',
  surface: '#182130',
  surfaceMuted: '#232E41',
  border: '#2C394F',
  foreground: '#EEF2F8',
  foregroundMuted: '#9DABC0',
  accent: '#6DB4F5',
  onAccent: '#07182E',
  accentSubtle: '#14304F',
  success: '#5FD6A6',
  successSubtle: '#123529',
  warning: '#F7B765',
  warningSubtle: '#3B2A12',
  danger: '#FF8C9E',
  dangerSubtle: '#401A23',
}

export const palettes: Record<ColorScheme, Palette> = { light: lightColors, dark: darkColors }

/** The meaning of a tinted element, such as a status chip, a banner or an icon tile. */
export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger'

export const toneTokens: Record<Tone, { foreground: ColorToken; background: ColorToken }> = {
  neutral: { foreground: 'foregroundMuted', background: 'surfaceMuted' },
  accent: { foreground: 'accent', background: 'accentSubtle' },
  success: { foreground: 'success', background: 'successSubtle' },
  warning: { foreground: 'warning', background: 'warningSubtle' },
  danger: { foreground: 'danger', background: 'dangerSubtle' },
}

/** Paper and ink keep their colors in both color schemes. */
export const PAPER_COLOR = '#FFFFFF'
export const SIGNATURE_INK_COLOR = '#12327A'

const RECIPIENT_COLORS = ['#0B5FB0', '#7A42C8', '#0B7A80', '#B4530A', '#B82C74', '#4E7410'] as const

/** Returns the color of the recipient at the zero-based `index`. Each one suits white text. */
export function getRecipientColor(index: number): string {
  return RECIPIENT_COLORS[index % RECIPIENT_COLORS.length] ?? RECIPIENT_COLORS[0]
}

/** Converts `token` to its name in class names and CSS variables: `onAccent` is `on-accent`. */
export function convertToCssName(token: string): string {
  return token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)
}

/** The certificate card's gradient, from top left to bottom right. Its text is white in both themes. */
export const CERTIFICATE_GRADIENTS = {
  active: ['#0B5FB0', '#0A2F66'],
  inactive: ['#586780', '#232E41'],
} as const
