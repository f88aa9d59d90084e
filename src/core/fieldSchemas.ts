import { string, type StringSchema } from 'yup'

import { parseContact, type ParsedContact } from './contact'

/** A field that is submitted as `parse` returns it, and fails with `message` when that is null. */
export function createParsedField(
  parse: (text: string) => string | null,
  message: string,
): StringSchema<string> {
  return string()
    .defined()
    .transform((text: string) => parse(text) ?? '')
    .required(message)
}

/** A field that is submitted as a normalized contact, of `channel` if one is given. */
export function createContactField(
  message: string,
  channel?: ParsedContact['channel'],
): StringSchema<string> {
  return createParsedField((text) => {
    const parsed = parseContact(text)
    return parsed && parsed.channel === (channel ?? parsed.channel) ? parsed.contact : null
  }, message)
}
