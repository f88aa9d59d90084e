import { yupResolver } from '@hookform/resolvers/yup'
import { useForm, type UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { object } from 'yup'

import { createContactField } from '@/core/fieldSchemas'

/** A form with the one field `contact`, which is submitted in its normalized form. */
export function useContactForm(initialContact: string): UseFormReturn<{ contact: string }> {
  const { t } = useTranslation('signIn')
  const schema = object({ contact: createContactField(t('invalidContact')) })
  return useForm({ defaultValues: { contact: initialContact }, resolver: yupResolver(schema) })
}
