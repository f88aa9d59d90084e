import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useProfileCommands } from '@/api/profile'
import type { OtpDelivery } from '@/api/types'
import { CodeEntry } from '@/components/code-entry'
import { PinEntry } from '@/components/pin-entry'
import { useContactForm } from '@/components/useContactForm'
import { useOfflineReason } from '@/components/useOfflineReason'
import { formatContact } from '@/core/contact'
import { ApiError, hasErrorCode } from '@/core/errors'
import type { ScreenProps } from '@/core/routeTypes'
import { Button, FormTextField, Screen, showToast, Text } from '@/ui'

type Step =
  | { name: 'contact' }
  | { name: 'pin'; contact: string }
  | { name: 'code'; contact: string; pin: string; delivery: OtpDelivery }

function isContactRefusal(error: unknown): error is ApiError {
  return (
    hasErrorCode(error, 'contact_in_use', 'sms_unavailable') ||
    (error instanceof ApiError && error.details.field === 'contact')
  )
}

/** Adds a contact to the user, or verifies one from registration: address, PIN, then its code. */
export function AddContactScreen({ navigation, route }: ScreenProps<'AddContact'>): ReactElement {
  const { t } = useTranslation(['signIn', 'common'])
  const { requestContactCode, verifyContact } = useProfileCommands()
  const offlineReason = useOfflineReason()
  const { contact: knownContact, maskedContact } = route.params ?? {}
  const { control, handleSubmit, setError } = useContactForm(formatContact(knownContact ?? ''))
  const [step, setStep] = useState<Step>(
    knownContact ? { name: 'pin', contact: knownContact } : { name: 'contact' },
  )
  const title = t('addContact.header')
  const submitContact = handleSubmit(({ contact }) => setStep({ name: 'pin', contact }))

  async function submitPin(contact: string, pin: string): Promise<void> {
    try {
      setStep({ name: 'code', contact, pin, delivery: await requestContactCode(contact, pin) })
    } catch (error) {
      if (!isContactRefusal(error)) throw error
      setError('contact', { message: error.message })
      setStep({ name: 'contact' })
    }
  }

  async function submitCode(contact: string, code: string): Promise<void> {
    await verifyContact(contact, code)
    showToast(t('addContact.added', { contact: formatContact(contact) }))
    navigation.goBack()
  }

  if (step.name !== 'contact') {
    const { contact } = step
    return (
      <Screen
        title={title}
        onBack={knownContact ? navigation.goBack : () => setStep({ name: 'contact' })}
      >
        {step.name === 'pin' ? (
          <PinEntry
            description={t('addContact.pinDescription', { contact: formatContact(contact) })}
            onSubmit={(pin) => submitPin(contact, pin)}
          />
        ) : (
          <CodeEntry
            delivery={step.delivery}
            onSubmit={(code) => submitCode(contact, code)}
            onResend={() => requestContactCode(contact, step.pin)}
          />
        )}
      </Screen>
    )
  }

  return (
    <Screen
      onBack={navigation.goBack}
      largeTitle={title}
      footer={
        <Button
          label={t('common:continue')}
          disabledReason={offlineReason}
          onPress={() => void submitContact()}
        />
      }
    >
      <Text variant="bodyLarge" color="muted" className="-mt-1 mb-2">
        {maskedContact
          ? t('addContact.invitedDescription', { contact: maskedContact })
          : t('addContact.description')}
      </Text>
      <FormTextField
        control={control}
        name="contact"
        label={t('welcome.contactLabel')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="next"
        onSubmitEditing={() => void submitContact()}
      />
    </Screen>
  )
}
