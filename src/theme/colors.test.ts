import { type ColorToken, getRecipientColor, palettes, PAPER_COLOR, toneTokens } from './colors'

/** WCAG 2.2, success criterion 1.4.3. */
const MIN_TEXT_CONTRAST = 4.5

function computeLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    )
  }, 0)
}

function computeContrast(first: string, second: string) {
  const luminances = [computeLuminance(first), computeLuminance(second)]
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

const textPairs: [ColorToken, ColorToken][] = [
  ['foreground', 'background'],
  ['foregroundMuted', 'background'],
  ['foregroundMuted', 'surface'],
  ['foregroundMuted', 'accentSubtle'],
  ['accent', 'background'],
  ['onAccent', 'accent'],
  ['onAccent', 'danger'],
  ...Object.values(toneTokens).map(({ foreground, background }): [ColorToken, ColorToken] => [
    foreground,
    background,
  ]),
]

describe.each(Object.entries(palettes))('the %s palette', (_, palette) => {
  it.each(textPairs)('keeps %s readable on %s', (text, background) => {
    expect(computeContrast(palette[text], palette[background])).toBeGreaterThan(MIN_TEXT_CONTRAST)
  })
})

it.each([0, 1, 2, 3, 4, 5])('keeps white text readable on recipient color %i', (index) => {
  expect(computeContrast(PAPER_COLOR, getRecipientColor(index))).toBeGreaterThan(MIN_TEXT_CONTRAST)
})
