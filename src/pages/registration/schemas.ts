import type { TFunction } from 'i18next'
import { object, type ObjectSchema, string, type StringSchema } from 'yup'

import type { Registration } from '@/api/types'
import { parseContact } from '@/core/contact'

import { parseBirthDate } from './parseBirthDate'

const NATIONAL_ID_LENGTH = 16

export type IdentityValues = Pick<Registration, 'name' | 'nationalId' | 'dob'>

type Translate = TFunction<'registration'>

/** A field that is submitted as `parse` returns it, and is invalid when that is null. */
function createParsedField(
  parse: (text: string) => string | null,
  message: string,
): StringSchema<string> {
  return string()
    .defined()
    .transform((text: string) => parse(text) ?? '')
    .required(message)
}

function createContactField(channel: 'email' | 'sms', message: string): StringSchema<string> {
  return createParsedField((text) => {
    const parsed = parseContact(text)
    return parsed?.channel === channel ? parsed.contact : null
  }, message)
}

export function createIdentitySchema(t: Translate): ObjectSchema<IdentityValues> {
  return object({
    name: string().trim().required(t('errors.name')),
    nationalId: string()
      .defined()
      .transform((text: string) => text.replace(/\D/g, ''))
      .length(NATIONAL_ID_LENGTH, ({ value }: { value: string }) =>
        value === ''
          ? t('errors.nationalIdMissing')
          : t('errors.nationalId', { digitCount: value.length }),
      ),
    dob: createParsedField(parseBirthDate, t('errors.dob')),
  })
}

export function createRegistrationSchema(t: Translate): ObjectSchema<Registration> {
  return createIdentitySchema(t).shape({
    email: createContactField('email', t('errors.email')),
    phone: createContactField('sms', t('errors.phone')),
  })
}
