import { useMutation } from '@tanstack/react-query'
import { HeadsetIcon } from 'phosphor-react-native/src/icons/Headset'
import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium'
import { PasswordIcon } from 'phosphor-react-native/src/icons/Password'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { usePinResetActions, usePinResetQuery } from '@/api/pin'
import { useIsLockedWithoutPin } from '@/api/session'
import type { PinReset } from '@/api/types'
import { IdentityCapture } from '@/components/identity-capture'
import { NewPinEntry } from '@/components/pin-entry'
import { StepPlaceholder } from '@/components/StepPlaceholder'
import { useErrorMessage } from '@/core/errors'
import type { ScreenProps } from '@/core/routeTypes'
import { Banner, Button, EmptyState, Screen, showToast } from '@/ui'

import { ResetCodeStep } from './components/ResetCodeStep'

/** Follows the server's PIN reset, so it resumes at the same step after a restart. */
export function ForgotPinScreen({ navigation }: ScreenProps<'ForgotPin'>): ReactElement {
  const { t } = useTranslation('pin')
  const getErrorMessage = useErrorMessage()
  const query = usePinResetQuery()
  const actions = usePinResetActions()
  const start = useMutation({ mutationFn: actions.start })
  const reset = query.data
  const textGroup = useIsLockedWithoutPin() ? 'firstPin' : 'reset'

  async function completeReset(pin: string): Promise<void> {
    await actions.complete(pin)
    showToast(t(`${textGroup}.completed`))
    if (navigation.canGoBack()) navigation.goBack()
  }

  function renderStep({ step, delivery }: PinReset): ReactElement {
    if (step === 'new_pin')
      return <NewPinEntry title={t(`${textGroup}.newPinTitle`)} onSubmit={completeReset} />
    if (step === 'code' && delivery) return <ResetCodeStep delivery={delivery} />
    if (step === 'checking') {
      return (
        <EmptyState
          icon={HourglassMediumIcon}
          title={t('reset.checkingTitle')}
          message={t('reset.checkingDescription')}
        />
      )
    }
    if (step === 'staff_review') {
      return (
        <EmptyState
          icon={HeadsetIcon}
          title={t('reset.staffTitle')}
          message={t('reset.staffDescription')}
        />
      )
    }
    return (
      <EmptyState
        icon={PasswordIcon}
        title={t(`${textGroup}.title`)}
        message={t(`${textGroup}.description`)}
      />
    )
  }

  if (reset?.step === 'liveness') {
    return <IdentityCapture purpose="pin_reset" notice={reset.reason} onBack={navigation.goBack} />
  }

  const needsStart = reset?.step === 'not_started' || (reset?.step === 'code' && !reset.delivery)
  const failure = start.error ? getErrorMessage(start.error) : reset?.reason
  return (
    <Screen
      title={t(`${textGroup}.header`)}
      onBack={navigation.goBack}
      footerVariant="plain"
      footer={
        needsStart && (
          <>
            {failure ? <Banner tone="danger" message={failure} /> : null}
            <Button
              label={t('reset.start')}
              isLoading={start.isPending}
              onPress={() => start.mutate()}
            />
          </>
        )
      }
    >
      {reset ? renderStep(reset) : <StepPlaceholder query={query} />}
    </Screen>
  )
}
