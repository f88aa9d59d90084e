import { vars } from 'nativewind'
import { createContext, type ReactElement, type ReactNode, useContext } from 'react'
import { View } from 'react-native'

import { type ColorScheme, convertToCssName, type Palette, palettes } from './colors'

type Theme = { colorScheme: ColorScheme; colors: Palette }

function createCssVariables(palette: Palette): ReturnType<typeof vars> {
  const entries = Object.entries(palette).map(([token, color]) => [
    `--color-${convertToCssName(token)}`,
    color,
  ])
  return vars(Object.fromEntries(entries) as Record<string, string>)
}

const cssVariables = {
  light: createCssVariables(palettes.light),
  dark: createCssVariables(palettes.dark),
}

const ColorSchemeContext = createContext<ColorScheme>('light')

type ThemeProviderProps = { colorScheme: ColorScheme; children: ReactNode }

/** Fills its parent and applies `colorScheme` to the subtree. Providers can be nested. */
export function ThemeProvider({ colorScheme, children }: ThemeProviderProps): ReactElement {
  return (
    <ColorSchemeContext.Provider value={colorScheme}>
      <View className="flex-1" style={cssVariables[colorScheme]}>
        {children}
      </View>
    </ColorSchemeContext.Provider>
  )
}

/** Returns the current palette, for props that take a color instead of a class name. */
export function useTheme(): Theme {
  const colorScheme = useContext(ColorSchemeContext)
  return { colorScheme, colors: palettes[colorScheme] }
}
