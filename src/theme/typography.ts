/** Android selects a custom font by family alone, so each weight is a family of its own. */
export const fontFamilies = {
  normal: 'PlusJakartaSans_400Regular',
  medium: 'PlusJakartaSans_500Medium',
  semibold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  script: 'DancingScript_600SemiBold',
} as const

/** Font size and line height of each `text-*` class. */
export const fontSizes = {
  xs: ['12px', '16px'],
  sm: ['14px', '20px'],
  base: ['16px', '24px'],
  lg: ['18px', '24px'],
  xl: ['22px', '28px'],
  '2xl': ['26px', '32px'],
  '3xl': ['30px', '38px'],
}

export const typeStyles = {
  title: 'font-bold text-3xl tracking-[-0.6px]',
  heading: 'font-bold text-xl tracking-[-0.3px]',
  subheading: 'font-semibold text-base leading-[22px]',
  bodyLarge: 'font-normal text-base',
  body: 'font-normal text-sm',
  label: 'font-semibold text-sm',
  caption: 'font-normal text-xs',
  captionStrong: 'font-semibold text-xs',
}

export const MAX_FONT_SCALE = 2
