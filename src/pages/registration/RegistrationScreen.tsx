import { yupResolver } from '@hookform/resolvers/yup'
import { CheckIcon } from 'phosphor-react-native/src/icons/Check'
import type { ReactElement } from 'react'
import { FormProvider, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useRegistrationCommands } from '@/api/registration'
import { useSessionQuery } from '@/api/session'
import { GateHeader } from '@/components/GateHeader'
import { formatContact } from '@/core/contact'
import { Banner, Button, FormTextField, Icon, Screen, Text } from '@/ui'

import { IdentityFields } from './components/IdentityFields'
import { PHONE_MASK } from './masks'
import { createRegistrationSchema } from './schemas'
import { useServerErrors } from './useServerErrors'

export function RegistrationScreen(): ReactElement {
  const { t } = useTranslation('registration')
  const { t: tCommon } = useTranslation('common')
  const { registerUser } = useRegistrationCommands()
  const sessionContact = formatContact(useSessionQuery().data?.contact ?? '')
  const confirmedField = sessionContact.includes('@') ? 'email' : 'phone'
  const form = useForm({
    values: {
      name: '',
      nationalId: '',
      dob: '',
      email: '',
      phone: '',
      [confirmedField]: sessionContact,
    },
    resolver: yupResolver(createRegistrationSchema(t)),
  })
  const showServerError = useServerErrors(form)
  const { errors, isSubmitting } = form.formState

  const submit = form.handleSubmit((values) => registerUser(values).catch(showServerError))

  const confirmedProps = {
    readOnly: true,
    hint: t('confirmed'),
    trailing: <Icon icon={CheckIcon} color="success" weight="bold" className="mr-2.5" />,
  }

  return (
    <Screen
      header={<GateHeader />}
      largeTitle={t('title')}
      contentClassName="gap-4"
      footer={
        <>
          {errors.root?.message && <Banner tone="danger" message={errors.root.message} />}
          <Button
            label={tCommon('continue')}
            isLoading={isSubmitting}
            onPress={() => void submit()}
          />
        </>
      }
    >
      <Text variant="bodyLarge" color="muted" className="-mt-2">
        {t('description')}
      </Text>
      <FormProvider {...form}>
        <IdentityFields nationalIdHint={t('nationalIdHint')} />
      </FormProvider>
      <FormTextField
        control={form.control}
        name="email"
        label={t('email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        onSubmitEditing={() => void submit()}
        {...(confirmedField === 'email' && confirmedProps)}
      />
      <FormTextField
        control={form.control}
        name="phone"
        label={t('phone')}
        placeholder="0812-3456-7890"
        mask={PHONE_MASK}
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={() => void submit()}
        {...(confirmedField === 'phone' && confirmedProps)}
      />
    </Screen>
  )
}
