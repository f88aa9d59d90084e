import type { ComponentProps, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { createContactField } from '@/core/fieldSchemas'

import { PromptSheet } from './PromptSheet'

type ContactPromptSheetProps = Omit<ComponentProps<typeof PromptSheet>, 'field' | 'schema'>

/** A PromptSheet whose `onSubmit` receives a normalized e-mail address or phone number. */
export function ContactPromptSheet(props: ContactPromptSheetProps): ReactElement {
  const { t } = useTranslation('accounts')
  return (
    <PromptSheet
      {...props}
      schema={createContactField(t('contact.invalid'))}
      field={{
        label: t('contact.label'),
        inputMode: 'email',
        autoCapitalize: 'none',
        autoCorrect: false,
      }}
    />
  )
}
