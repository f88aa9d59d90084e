import { parsePhoneNumberFromString } from 'libphonenumber-js/min'

export interface ParsedContact {
  /** A lower-case e-mail address or an E.164 number. */
  contact: string
  channel: 'email' | 'sms'
}

const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g
const PHONE_SEPARATORS = /[\s().\u2010-\u2015-]/g
const EMAIL_ADDRESS = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/

/**
 * Normalizes a typed or pasted contact; a number without a country code is Indonesian.
 * Returns null when `input` is neither form. The server still refuses landlines.
 */
export function parseContact(input: string): ParsedContact | null {
  const text = input.replace(INVISIBLE_CHARACTERS, '').trim()
  if (text.includes('@')) {
    return EMAIL_ADDRESS.test(text) ? { contact: text.toLowerCase(), channel: 'email' } : null
  }
  const digits = text.replace(PHONE_SEPARATORS, '')
  if (!/^\+?\d+$/.test(digits)) return null
  const phoneNumber = parsePhoneNumberFromString(digits.replace(/^62/, '+62'), 'ID')
  return phoneNumber?.isValid() ? { contact: phoneNumber.number, channel: 'sms' } : null
}

/** Groups an E.164 number for display. Returns any other contact unchanged. */
export function formatContact(contact: string): string {
  if (!/^\+\d+$/.test(contact)) return contact
  return parsePhoneNumberFromString(contact)?.formatInternational() ?? contact
}
