import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { format } from 'date-fns/format'
import { enUS } from 'date-fns/locale/en-US'
import { id } from 'date-fns/locale/id'
import { parseISO } from 'date-fns/parseISO'
import type { TFunction } from 'i18next'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { useAdapters, usePreferences } from '@/dependencies'

import type { Locale } from './localization'

/** An RFC 3339 time, or milliseconds since the epoch. */
type Instant = string | number | Date

export interface Formatters {
  /** `10 Jan 2027` */
  formatDate(instant: Instant): string
  /** `09:29 WIB` */
  formatTime(instant: Instant): string
  /** `10 Jan 2027, 09:29 WIB` */
  formatDateTime(instant: Instant): string
  /** `09:29 WIB` today, `6 Jan, 09:29 WIB` this year, otherwise as `formatDateTime`. */
  formatShortDateTime(instant: Instant): string
  /** `Just now`, `12 min ago`, `2 h ago`, `Yesterday`, `6 Jan`, `6 Jan 2026` */
  formatRelativeTime(instant: Instant): string
  /** `5 August 1990`, from `1990-08-05`, in no time zone. */
  formatCalendarDate(date: string): string
  /** `212 KB`, `1.5 MB` */
  formatFileSize(sizeBytes: number): string
}

interface Zone {
  label: string
  offsetMinutes: number
}

const MINUTE_MS = 60_000
const WIB = { label: 'WIB', offsetMinutes: 7 * 60 }
const WITA = { label: 'WITA', offsetMinutes: 8 * 60 }
const WIT = { label: 'WIT', offsetMinutes: 9 * 60 }
// Hermes's Intl has no names for these zones. Indonesia has no daylight saving time.
const INDONESIAN_ZONES: Record<string, Zone> = {
  'Asia/Jakarta': WIB,
  'Asia/Pontianak': WIB,
  'Asia/Makassar': WITA,
  'Asia/Ujung_Pandang': WITA,
  'Asia/Jayapura': WIT,
}

function getDeviceZone(date: Date): Zone {
  const offsetMinutes = -date.getTimezoneOffset()
  return { label: offsetMinutes === 0 ? 'UTC' : format(date, "'UTC'xxx"), offsetMinutes }
}

/** @param timeZone The device's IANA zone. Outside Indonesia, times carry their UTC offset. */
export function createFormatters(
  locale: Locale,
  timeZone: string,
  t: TFunction<'common'>,
): Formatters {
  const options = { locale: locale === 'id' ? id : enUS }
  const getZone = (date: Date): Zone => INDONESIAN_ZONES[timeZone] ?? getDeviceZone(date)

  /** Returns a date whose local fields show the wall clock of `timeZone`. */
  function convertToZone(instant: Instant): Date {
    const date = new Date(instant)
    const shiftMinutes = getZone(date).offsetMinutes + date.getTimezoneOffset()
    return new Date(date.getTime() + shiftMinutes * MINUTE_MS)
  }

  const formatInZone = (instant: Instant, pattern: string): string =>
    format(convertToZone(instant), pattern, options)
  const formatTime = (instant: Instant): string =>
    `${formatInZone(instant, 'HH:mm')} ${getZone(new Date(instant)).label}`
  const formatDate = (instant: Instant): string => formatInZone(instant, 'd MMM yyyy')
  const countDaysSince = (instant: Instant): number =>
    differenceInCalendarDays(convertToZone(Date.now()), convertToZone(instant))
  const formatShortDate = (instant: Instant): string =>
    convertToZone(instant).getFullYear() === convertToZone(Date.now()).getFullYear()
      ? formatInZone(instant, 'd MMM')
      : formatDate(instant)

  return {
    formatDate,
    formatTime,
    formatDateTime: (instant) => `${formatDate(instant)}, ${formatTime(instant)}`,
    formatShortDateTime: (instant) =>
      countDaysSince(instant) === 0
        ? formatTime(instant)
        : `${formatShortDate(instant)}, ${formatTime(instant)}`,
    formatRelativeTime(instant) {
      const minutes = Math.floor((Date.now() - new Date(instant).getTime()) / MINUTE_MS)
      if (minutes < 1) return t('time.justNow')
      if (minutes < 60) return t('time.minutesAgo', { minutes })
      const dayCount = countDaysSince(instant)
      if (dayCount === 0) return t('time.hoursAgo', { hours: Math.floor(minutes / 60) })
      return dayCount === 1 ? t('time.yesterday') : formatShortDate(instant)
    },
    formatCalendarDate: (date) => format(parseISO(date), 'd MMMM yyyy', options),
    formatFileSize(sizeBytes) {
      const kilobytes = Math.ceil(sizeBytes / 1024)
      if (kilobytes < 1024) return `${kilobytes} KB`
      const megabytes = String(Math.round((kilobytes / 1024) * 10) / 10)
      return `${locale === 'id' ? megabytes.replace('.', ',') : megabytes} MB`
    },
  }
}

export function useFormatters(): Formatters {
  const { t } = useTranslation('common')
  const locale = usePreferences((state) => state.locale)
  const { device } = useAdapters()
  // On a phone, `getTimeZone` is a synchronous native call, too slow for each render of each row.
  return useMemo(() => createFormatters(locale, device.getTimeZone(), t), [device, locale, t])
}

/** Formats a number of seconds as `m:ss`, or from one hour on as `h:mm:ss`. */
export function formatCountdown(seconds: number): string {
  const pad = (value: number): string => String(value).padStart(2, '0')
  const hours = Math.floor(seconds / 3600)
  const minutes = Math.floor(seconds / 60) % 60
  return `${hours > 0 ? `${hours}:${pad(minutes)}` : minutes}:${pad(seconds % 60)}`
}

/** Shortens a certificate's hexadecimal serial to `5C:1E:9A:…:47:D2`. */
export function formatSerial(serial: string): string {
  const octets = serial.match(/.{1,2}/g) ?? []
  return (octets.length > 6 ? [...octets.slice(0, 3), '…', ...octets.slice(-2)] : octets).join(':')
}
