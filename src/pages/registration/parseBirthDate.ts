import { isExists } from 'date-fns/isExists'

const MIN_YEAR = 1900
const SEPARATED_DATE = /^(\d{1,2})[\s./-]+(\d{1,2})[\s./-]+(\d{4})$/
const COMPACT_DATE = /^(\d{2})(\d{2})(\d{4})$/

/** Parses a day-first date into `YYYY-MM-DD`. Returns null when it does not exist or is not past. */
export function parseBirthDate(input: string): string | null {
  const text = input.trim()
  const [, day = '', month = '', year = ''] =
    SEPARATED_DATE.exec(text) ?? COMPACT_DATE.exec(text) ?? []
  const fields = [Number(year), Number(month) - 1, Number(day)] as const
  if (
    Number(year) < MIN_YEAR ||
    !isExists(...fields) ||
    new Date(...fields).getTime() > Date.now()
  ) {
    return null
  }
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`
}
