import type { ReactElement } from 'react'
import {
  Platform,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type ViewProps,
} from 'react-native'
import { tv, type VariantProps } from 'tailwind-variants'

import { MAX_FONT_SCALE, typeStyles } from '@/theme'

import { useAlertAnnouncement } from './useAlertAnnouncement'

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

type TextProps = NativeTextProps & Pick<ViewProps, 'aria-live'> & VariantProps<typeof textStyles>

/** Text in a named type style. `title` and `heading` have the heading role; `color` takes a Tone. */
export function Text({
  variant = 'body',
  color = 'foreground',
  className,
  ...props
}: TextProps): ReactElement {
  const isHeading = variant === 'title' || variant === 'heading'
  const { role, children, 'aria-live': liveRegion } = props
  useAlertAnnouncement(role === 'alert' && typeof children === 'string' ? children : null)

  return (
    <NativeText
      // Unlike View, React Native's Text does not translate `aria-live`.
      accessibilityLiveRegion={
        Platform.OS === 'android' && liveRegion !== 'off' ? liveRegion : undefined
      }
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={textStyles({ variant, color, className })}
      {...props}
    />
  )
}
