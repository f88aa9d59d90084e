import type { ReactElement } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'
import { tv, type VariantProps } from 'tailwind-variants'

import { MAX_FONT_SCALE, typeStyles } from '@/theme'

const textStyles = tv({
  // Without it, a browser does not break a long e-mail address in a row.
  base: 'web:min-w-0',
  variants: {
    variant: typeStyles,
    color: {
      foreground: 'text-foreground',
      muted: 'text-foreground-muted',
      accent: 'text-accent',
      onAccent: 'text-on-accent',
      inverse: 'text-background',
      neutral: 'text-foreground-muted',
      success: 'text-success',
      warning: 'text-warning',
      danger: 'text-danger',
      white: 'text-white',
    },
  },
})

type TextProps = NativeTextProps & VariantProps<typeof textStyles>

/** Text in a named type style. `title` and `heading` have the heading role; `color` takes a Tone. */
export function Text({
  variant = 'body',
  color = 'foreground',
  className,
  ...props
}: TextProps): ReactElement {
  const isHeading = variant === 'title' || variant === 'heading'
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={textStyles({ variant, color, className })}
      {...props}
    />
  )
}
