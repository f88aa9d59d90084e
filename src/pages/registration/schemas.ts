import type { TFunction } from 'i18next'
import { object, type ObjectSchema, string } from 'yup'

import type { IdentityDetails } from '@/api/registration'
import type { Registration } from '@/api/types'
import { createContactField, createParsedField } from '@/core/fieldSchemas'

import { parseBirthDate } from './parseBirthDate'

const NATIONAL_ID_LENGTH = 16

type Translate = TFunction<'registration'>

export function createIdentitySchema(t: Translate): ObjectSchema<IdentityDetails> {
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
    email: createContactField(t('errors.email'), 'email'),
    phone: createContactField(t('errors.phone'), 'sms'),
  })
}
