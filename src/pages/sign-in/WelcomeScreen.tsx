import { QuestionIcon } from 'phosphor-react-native/src/icons/Question'
import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'

import { useRequestSignInCodeMutation } from '@/api/session'
import { useContactForm } from '@/components/useContactForm'
import { formatContact } from '@/core/contact'
import { useErrorMessage } from '@/core/errors'
import type { ScreenProps } from '@/core/routeTypes'
import { useDependencies, useSession } from '@/dependencies'
import type { SessionStore } from '@/store/sessionStore'
import { Button, DocumentIllustration, FormTextField, IconButton, Logo, Screen, Text } from '@/ui'

import { LanguageButton } from './components/LanguageButton'
import { PendingLinkNotice } from './components/PendingLinkNotice'

/** The height of everything on the screen but the illustration. */
const RESERVED_HEIGHT = 520
const MIN_ILLUSTRATION_SIZE = 110
const MAX_ILLUSTRATION_SIZE = 248

/** Returns the contact whose sign-in code is still valid, if any. */
function findAwaitedContact(sessionStore: SessionStore): string | null {
  const pending = sessionStore.getState().pendingSignIn
  return pending && pending.sentAt + pending.expiresInSeconds * 1000 > Date.now()
    ? pending.contact
    : null
}

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation(['signIn', 'common'])
  const { sessionStore } = useDependencies()
  const getErrorMessage = useErrorMessage()
  const hasPendingLink = useSession((state) => state.pendingLink !== null)
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible)
  const illustrationSize = Math.min(
    MAX_ILLUSTRATION_SIZE,
    useWindowDimensions().height - RESERVED_HEIGHT,
  )
  const requestCode = useRequestSignInCodeMutation()
  const { control, handleSubmit, setError } = useContactForm(
    formatContact(findAwaitedContact(sessionStore) ?? ''),
  )

  // The system may have ended the app while the user was reading the code in another one.
  useEffect(() => {
    if (findAwaitedContact(sessionStore)) navigation.navigate('SignInCode')
  }, [navigation, sessionStore])

  const submit = handleSubmit(({ contact }) => {
    if (contact === findAwaitedContact(sessionStore)) return navigation.navigate('SignInCode')
    requestCode.mutate(contact, {
      onSuccess: () => navigation.navigate('SignInCode'),
      onError: (error) => setError('contact', { message: getErrorMessage(error) }),
    })
  })

  return (
    <Screen
      footerVariant="plain"
      header={
        <View className="flex-row items-center gap-2 px-4 pb-3 pt-2">
          <Logo className="flex-1" />
          <IconButton
            icon={QuestionIcon}
            label={t('common:help')}
            onPress={() => navigation.navigate('Help')}
          />
          <LanguageButton />
        </View>
      }
      footer={
        <>
          <FormTextField
            control={control}
            name="contact"
            label={t('welcome.contactLabel')}
            placeholder="0812-3456-7890"
            inputMode="email"
            autoCapitalize="none"
            autoComplete="username"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={() => void submit()}
            className="mb-1"
          />
          <Button
            label={t('welcome.sendCode')}
            isLoading={requestCode.isPending}
            onPress={() => void submit()}
          />
          {!isKeyboardVisible && (
            <Button
              variant="text"
              size="small"
              label={t('welcome.verify')}
              onPress={() => navigation.navigate('PublicVerify')}
            />
          )}
        </>
      }
    >
      <View className="grow items-center justify-center">
        {!isKeyboardVisible && illustrationSize >= MIN_ILLUSTRATION_SIZE && (
          <DocumentIllustration size={hasPendingLink ? illustrationSize * 0.7 : illustrationSize} />
        )}
      </View>
      <Text variant="title">{t('welcome.title')}</Text>
      {hasPendingLink ? (
        <PendingLinkNotice />
      ) : (
        <Text variant="bodyLarge" color="muted" className="-mt-1 mb-3">
          {t('welcome.description')}
        </Text>
      )}
    </Screen>
  )
}
