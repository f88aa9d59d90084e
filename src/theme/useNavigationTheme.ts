import { DefaultTheme, type Theme } from '@react-navigation/native'
import { useMemo } from 'react'

import { useTheme } from './ThemeProvider'

/** Returns the current palette as the `theme` of React Navigation's container. */
export function useNavigationTheme(): Theme {
  const { colorScheme, colors } = useTheme()
  return useMemo(
    () => ({
      dark: colorScheme === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.foreground,
        border: colors.border,
        notification: colors.danger,
      },
    }),
    [colorScheme, colors],
  )
}
