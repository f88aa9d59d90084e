import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useBiometrics } from '@/api/biometrics'
import { PinEntry } from '@/components/pin-entry'
import type { ScreenProps } from '@/core/routeTypes'
import { Screen, showToast } from '@/ui'

export function EnableBiometricsScreen({
  navigation,
}: ScreenProps<'EnableBiometrics'>): ReactElement {
  const { t } = useTranslation('pin')
  const biometrics = useBiometrics()

  async function enableBiometrics(pin: string): Promise<void> {
    if (await biometrics.enable(pin)) showToast(t('biometrics.enabled'))
    else showToast(t('biometrics.cancelled'), 'warning')
    navigation.goBack()
  }

  return (
    <Screen title={t('biometrics.header')} onBack={navigation.goBack}>
      <PinEntry description={t('biometrics.pinDescription')} onSubmit={enableBiometrics} />
    </Screen>
  )
}
