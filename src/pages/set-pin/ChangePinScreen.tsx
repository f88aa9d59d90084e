import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useBiometrics } from '@/api/biometrics'
import { useChangePinMutation, useCheckPin } from '@/api/pin'
import { NewPinEntry, PinEntry } from '@/components/pin-entry'
import type { ScreenProps } from '@/core/routeTypes'
import { Screen, showToast } from '@/ui'

import { BiometricsOffer } from './components/BiometricsOffer'

type Step = { name: 'current' } | { name: 'new' | 'biometrics'; pin: string }

export function ChangePinScreen({ navigation }: ScreenProps<'ChangePin'>): ReactElement {
  const { t } = useTranslation('pin')
  const checkPin = useCheckPin()
  const changePin = useChangePinMutation()
  const biometrics = useBiometrics()
  const [step, setStep] = useState<Step>({ name: 'current' })

  async function checkCurrentPin(pin: string): Promise<void> {
    await checkPin(pin)
    setStep({ name: 'new', pin })
  }

  async function saveNewPin(currentPin: string, newPin: string): Promise<void> {
    const hadBiometrics = biometrics.isEnabled
    await changePin.mutateAsync({ currentPin, newPin })
    showToast(t('reset.completed'))
    if (hadBiometrics) setStep({ name: 'biometrics', pin: newPin })
    else navigation.goBack()
  }

  if (step.name === 'biometrics')
    return <BiometricsOffer pin={step.pin} onFinish={navigation.goBack} />
  return (
    <Screen title={t('change.header')} onBack={navigation.goBack}>
      {step.name === 'current' ? (
        <PinEntry title={t('change.currentTitle')} onSubmit={checkCurrentPin} />
      ) : (
        <NewPinEntry title={t('reset.newPinTitle')} onSubmit={(pin) => saveNewPin(step.pin, pin)} />
      )}
    </Screen>
  )
}
