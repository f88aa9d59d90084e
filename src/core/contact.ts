import { parsePhoneNumberFromString } from 'libphonenumber-js/min'

export interface ParsedContact {
  /** A lower-case e-mail address or an E.164 number. */
  contact: string
  channel: 'email' | 'sms'
}

const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g
const PHONE_SEPARATORS = /[\s().\u2010-\u2015-]/g
const EMAIL_ADDRESS = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/
/** `Budi Santoso <budi@example.com>`, as mail apps copy an address. */
const NAMED_ADDRESS = /^[^@<>]*<([^<>]+)>$/
const SURROUNDING_NOISE = /^mailto:|[.,;]+$/gi
const LIST_SEPARATOR = /[,;\n]/

/**
 * Normalizes a typed or pasted contact; a number without a country code is Indonesian.
 * Returns null when `input` is neither form. The server still refuses landlines.
 */
export function parseContact(input: string): ParsedContact | null {
  const visibleText = input.replace(INVISIBLE_CHARACTERS, '').trim().replace(SURROUNDING_NOISE, '')
  const text = visibleText.replace(NAMED_ADDRESS, '$1')
  if (text.includes('@')) {
    return EMAIL_ADDRESS.test(text) ? { contact: text.toLowerCase(), channel: 'email' } : null
  }
  const digits = text.replace(PHONE_SEPARATORS, '')
  if (!/^\+?\d+$/.test(digits)) return null
  const phoneNumber = parsePhoneNumberFromString(digits.replace(/^62/, '+62'), 'ID')
  return phoneNumber?.isValid() ? { contact: phoneNumber.number, channel: 'sms' } : null
}

/**
 * Returns the distinct normalized contacts of `input`, which separates them by commas, semicolons
 * or line breaks. Returns null when there is none, or when any entry is not a contact.
 */
export function parseContactList(input: string): string[] | null {
  // The name before `<address>` can hold commas itself, as in `Budi, S.T. <budi@example.com>`.
  const entries = input.replace(/(^|[,;\n])[^@<>\d]*<([^<>]+)>/g, '$1$2').split(LIST_SEPARATOR)
  const contacts = entries
    .filter((entry) => entry.trim())
    .map((entry) => parseContact(entry)?.contact)
  const isValid = contacts.length > 0 && contacts.every((contact) => contact !== undefined)
  return isValid ? [...new Set(contacts)] : null
}

/** Groups an E.164 number for display. Returns any other contact unchanged. */
export function formatContact(contact: string): string {
  if (!/^\+\d+$/.test(contact)) return contact
  return parsePhoneNumberFromString(contact)?.formatInternational() ?? contact
}
