import { createFormatters, formatCountdown, formatSerial } from './formatting'
import { createI18n, type Locale } from './localization'

jest.useFakeTimers({ now: new Date('2027-01-10T05:00:00Z') })

function getFormatters(timeZone = 'Asia/Jakarta', locale: Locale = 'en') {
  return createFormatters(locale, timeZone, createI18n(locale).getFixedT(null, 'common'))
}

it.each([
  ['Asia/Jakarta', '10 Jan 2027, 23:30 WIB'],
  ['Asia/Makassar', '11 Jan 2027, 00:30 WITA'],
  ['Asia/Jayapura', '11 Jan 2027, 01:30 WIT'],
  ['UTC', '10 Jan 2027, 16:30 UTC'],
])('shows 16:30 UTC in %s as %s', (timeZone, expected) => {
  expect(getFormatters(timeZone).formatDateTime('2027-01-10T16:30:00Z')).toBe(expected)
})

it.each([
  ['2027-01-10T05:02:00Z', 'Just now'],
  ['2027-01-10T04:48:00Z', '12 min ago'],
  ['2027-01-09T18:00:00Z', '11 h ago'],
  ['2027-01-09T16:00:00Z', 'Yesterday'],
  ['2027-01-06T05:00:00Z', '6 Jan'],
  ['2026-12-06T05:00:00Z', '6 Dec 2026'],
])('describes %s as %s', (instant, expected) => {
  expect(getFormatters().formatRelativeTime(instant)).toBe(expected)
})

it('spells out a calendar date in Indonesian', () => {
  expect(getFormatters('Asia/Jayapura', 'id').formatCalendarDate('1990-08-05')).toBe(
    '5 Agustus 1990',
  )
})

it.each([
  [10, 'en', '1 KB'],
  [217_088, 'en', '212 KB'],
  [1_572_864, 'id', '1,5 MB'],
] as const)('formats %i bytes in %s as %s', (sizeBytes, locale, expected) => {
  expect(getFormatters('UTC', locale).formatFileSize(sizeBytes)).toBe(expected)
})

it('formats a countdown', () => {
  expect([7265, 1800, 59].map(formatCountdown)).toEqual(['2:01:05', '30:00', '0:59'])
})

it('shortens a serial', () => {
  expect(formatSerial('5C1E9A0B3F6D778847D2')).toBe('5C:1E:9A:…:47:D2')
})
