import { yupResolver } from '@hookform/resolvers/yup'
import type { ReactElement } from 'react'
import { FormProvider, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useMeQuery } from '@/api/me'
import { useRegistrationCommands } from '@/api/registration'
import type { ScreenProps } from '@/core/routeTypes'
import { Banner, Button, Screen, showToast, Text } from '@/ui'

import { IdentityFields } from './components/IdentityFields'
import { createIdentitySchema } from './schemas'
import { useServerErrors } from './useServerErrors'

export function EditRegistrationScreen({
  navigation,
}: ScreenProps<'EditRegistration'>): ReactElement {
  const { t } = useTranslation('registration')
  const { t: tCommon } = useTranslation('common')
  const me = useMeQuery().data
  const { correctDetails } = useRegistrationCommands()
  const form = useForm({
    defaultValues: {
      name: me?.name ?? '',
      nationalId: '',
      dob: me?.dob.split('-').reverse().join('/') ?? '',
    },
    resolver: yupResolver(createIdentitySchema(t)),
  })
  const showServerError = useServerErrors(form)
  const { errors, isSubmitting } = form.formState

  const submit = form.handleSubmit(async (values) => {
    try {
      await correctDetails(values)
      showToast(t('edit.saved'))
      navigation.goBack()
    } catch (error) {
      showServerError(error)
    }
  })

  return (
    <Screen
      onBack={navigation.goBack}
      largeTitle={t('edit.title')}
      contentClassName="gap-4"
      footer={
        <>
          {errors.root?.message && <Banner tone="danger" message={errors.root.message} />}
          <Button label={tCommon('save')} isLoading={isSubmitting} onPress={() => void submit()} />
        </>
      }
    >
      <Text variant="bodyLarge" color="muted" className="-mt-2">
        {t('description')}
      </Text>
      <FormProvider {...form}>
        <IdentityFields nationalIdHint={t('edit.nationalIdHint', { maskedId: me?.nationalId })} />
      </FormProvider>
    </Screen>
  )
}
