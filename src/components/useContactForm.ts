import { yupResolver } from '@hookform/resolvers/yup'
import { useForm, type UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { object, string } from 'yup'

import { parseContact } from '@/core/contact'

/** A form with the one field `contact`, which is submitted in its normalized form. */
export function useContactForm(initialContact: string): UseFormReturn<{ contact: string }> {
  const { t } = useTranslation('signIn')
  const schema = object({
    contact: string()
      .defined()
      .transform((text: string) => parseContact(text)?.contact ?? text)
      .test('contact', t('invalidContact'), (text) => parseContact(text) !== null),
  })
  return useForm({ defaultValues: { contact: initialContact }, resolver: yupResolver(schema) })
}
