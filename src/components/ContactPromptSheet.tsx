import type { ComponentProps, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { string } from 'yup'

import { parseContact } from '@/core/contact'

import { PromptSheet } from './PromptSheet'

type ContactPromptSheetProps = Omit<ComponentProps<typeof PromptSheet>, 'field' | 'schema'>

/** A PromptSheet whose `onSubmit` receives a normalized e-mail address or phone number. */
export function ContactPromptSheet(props: ContactPromptSheetProps): ReactElement {
  const { t } = useTranslation('accounts')
  const schema = string()
    .defined()
    .transform((text: string) => parseContact(text)?.contact ?? '')
    .required(t('contact.invalid'))

  return (
    <PromptSheet
      {...props}
      schema={schema}
      field={{
        label: t('contact.label'),
        inputMode: 'email',
        autoCapitalize: 'none',
        autoCorrect: false,
      }}
    />
  )
}
