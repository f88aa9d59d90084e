import { useNavigation } from '@react-navigation/native'
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile'
import { type ReactElement, useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'

import { useBiometrics } from '@/api/biometrics'
import { useUnlockWithPin } from '@/api/pin'
import { useIsLockedWithoutPin, useSessionQuery } from '@/api/session'
import { GateHeader } from '@/components/GateHeader'
import { PinEntry } from '@/components/pin-entry'
import { useCountdown } from '@/core/useCountdown'
import { useAdapters, useSession } from '@/dependencies'
import { EmptyState, Screen } from '@/ui'

/** Unlocks the app on a device that has signed in: by biometrics first, then by the PIN. */
function AppUnlock(): ReactElement {
  const { t } = useTranslation('pin')
  const { biometrics } = useAdapters()
  const unlockWithPin = useUnlockWithPin()
  const setAppLocked = useSession((state) => state.setAppLocked)
  const isPinLocked = useCountdown(useSession((state) => state.signingLockedUntil)) > 0
  const canUseBiometrics = useBiometrics().isEnabled && !isPinLocked

  async function unlockWithBiometrics(): Promise<void> {
    const prompt = { message: t('unlock.prompt'), cancelLabel: t('unlock.usePin') }
    if (await biometrics.authenticate(prompt)) setAppLocked(false)
  }

  const showFirstPrompt = useEffectEvent(unlockWithBiometrics)
  useEffect(() => {
    if (canUseBiometrics) void showFirstPrompt()
  }, [canUseBiometrics])

  return (
    <PinEntry
      title={t('unlock.title')}
      description={t('unlock.description')}
      onSubmit={unlockWithPin}
      onBiometricsPress={canUseBiometrics ? () => void unlockWithBiometrics() : undefined}
    />
  )
}

/** Unlocks a new session, for which the server accepts only the PIN. */
function SessionUnlock(): ReactElement {
  const { t } = useTranslation('pin')
  const unlockWithPin = useUnlockWithPin()
  return (
    <PinEntry
      title={t('unlock.title')}
      description={t('unlock.newDeviceDescription')}
      onSubmit={unlockWithPin}
    />
  )
}

/** Only the session that submitted the capture sets the first PIN directly; others use a reset. */
function FirstPinNotice(): ReactElement {
  const { t } = useTranslation('pin')
  const navigation = useNavigation()
  return (
    <EmptyState
      icon={DeviceMobileIcon}
      title={t('unlock.noPinTitle')}
      message={t('unlock.noPinDescription')}
      actionLabel={t('unlock.noPinAction')}
      onAction={() => navigation.navigate('ForgotPin')}
    />
  )
}

export function UnlockScreen(): ReactElement {
  const isSessionLocked = useSessionQuery().data?.status === 'locked'
  const sessionStep = useIsLockedWithoutPin() ? <FirstPinNotice /> : <SessionUnlock />
  return <Screen header={<GateHeader />}>{isSessionLocked ? sessionStep : <AppUnlock />}</Screen>
}
