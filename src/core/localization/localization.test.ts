import { selectLocale } from '.'
import * as en from './en'
import * as id from './id'

/** Maps each key path to the names of the values that its text interpolates. */
function collectPlaceholders(resource: object, prefix = ''): Record<string, string[]> {
  return Object.fromEntries(
    Object.entries(resource).flatMap(([key, value]) =>
      typeof value === 'string'
        ? [[prefix + key, [...new Set(value.match(/\{\{(?!count)\w+/g))].sort()]]
        : Object.entries(collectPlaceholders(value, `${prefix}${key}.`)),
    ),
  )
}

it('has the same keys and placeholders in both languages', () => {
  expect(collectPlaceholders(id)).toEqual(collectPlaceholders(en))
})

it.each([
  ['id', 'id'],
  ['in', 'id'],
  ['de', 'en'],
  [null, 'en'],
])('selects for the device language %s the locale %s', (languageCode, expected) => {
  expect(selectLocale(languageCode)).toBe(expected)
})
