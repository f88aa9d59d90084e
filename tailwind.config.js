const path = require('node:path')

const { convertToCssName, palettes } = require('./src/theme/colors')
const { fontFamilies, fontSizes } = require('./src/theme/typography')

const GRID_UNIT_PX = 4
const MAX_GRID_STEP = 96

// ThemeProvider sets these variables for the current color scheme.
const colors = Object.fromEntries(
  Object.keys(palettes.light)
    .map(convertToCssName)
    .map((name) => [name, `var(--color-${name})`]),
)

// Sizes are in px, because NativeWind's rem is 14 on phones and 16 in browsers.
const spacing = Object.fromEntries(
  Array.from({ length: MAX_GRID_STEP * 2 + 1 }, (_, index) => index / 2).map((step) => [
    step,
    `${step * GRID_UNIT_PX}px`,
  ]),
)

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent', white: '#FFFFFF', black: '#000000' },
    spacing: { ...spacing, px: '1px' },
    borderRadius: {
      none: '0px',
      DEFAULT: '4px',
      md: '6px',
      lg: '8px',
      xl: '12px',
      '2xl': '16px',
      '3xl': '24px',
      full: '9999px',
    },
    fontSize: fontSizes,
    fontWeight: {},
    extend: { fontFamily: fontFamilies },
  },
}
