import type { ReactElement } from 'react'
import { useFormContext, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import type { IdentityDetails } from '@/api/registration'
import { useFormatters } from '@/core/formatting'
import { FormTextField } from '@/ui'

import { BIRTH_DATE_MASK, NATIONAL_ID_MASK } from '../masks'
import { parseBirthDate } from '../parseBirthDate'

/** The fields that the identity check compares with the ID card. Needs a `FormProvider`. */
export function IdentityFields({ nationalIdHint }: { nationalIdHint: string }): ReactElement {
  const { t } = useTranslation('registration')
  const { formatCalendarDate } = useFormatters()
  const { control, setFocus } = useFormContext<IdentityDetails>()
  const birthDate = parseBirthDate(useWatch({ control, name: 'dob' }))

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('name')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('nationalId')}
      />
      <FormTextField
        control={control}
        name="nationalId"
        label={t('nationalId')}
        hint={nationalIdHint}
        mask={NATIONAL_ID_MASK}
        inputMode="numeric"
        autoComplete="off"
        onSubmitEditing={() => setFocus('dob')}
      />
      <FormTextField
        control={control}
        name="dob"
        label={t('dob')}
        placeholder={t('dobPlaceholder')}
        hint={birthDate && formatCalendarDate(birthDate)}
        mask={BIRTH_DATE_MASK}
        inputMode="numeric"
        autoComplete="off"
      />
    </>
  )
}
