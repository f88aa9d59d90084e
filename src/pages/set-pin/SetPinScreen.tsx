import { type ReactElement, useEffect, useState } from 'react'

import { useSetPinMutation } from '@/api/pin'
import { GateHeader } from '@/components/GateHeader'
import { NewPinEntry } from '@/components/pin-entry'
import { useAdapters, useSession } from '@/dependencies'
import { Screen } from '@/ui'

import { BiometricsOffer } from './components/BiometricsOffer'

/** The last step of onboarding: the first PIN, then the offer of biometrics. */
export function SetPinScreen(): ReactElement {
  const { biometrics } = useAdapters()
  const setPin = useSetPinMutation()
  const openOnboardingStep = useSession((state) => state.openOnboardingStep)
  const [savedPin, setSavedPin] = useState<string | null>(null)
  const finishOnboarding = (): void => openOnboardingStep(null)

  useEffect(() => openOnboardingStep('set_pin'), [openOnboardingStep])

  async function savePin(pin: string): Promise<void> {
    await setPin.mutateAsync(pin)
    if ((await biometrics.getAvailability()) === 'available') setSavedPin(pin)
    else finishOnboarding()
  }

  if (savedPin) return <BiometricsOffer pin={savedPin} onFinish={finishOnboarding} />
  return (
    <Screen header={<GateHeader />}>
      <NewPinEntry onSubmit={savePin} />
    </Screen>
  )
}
