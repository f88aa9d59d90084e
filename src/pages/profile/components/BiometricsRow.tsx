import { useNavigation } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import { FingerprintIcon } from 'phosphor-react-native/src/icons/Fingerprint'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useBiometrics } from '@/api/biometrics'
import { useErrorMessage } from '@/core/errors'
import { showToast, SwitchRow } from '@/ui'

export function BiometricsRow(): ReactElement {
  const { t } = useTranslation('profile')
  const navigation = useNavigation()
  const getErrorMessage = useErrorMessage()
  const biometrics = useBiometrics()
  const disabling = useMutation({
    mutationFn: () => biometrics.disable(),
    onError: (error) => showToast(getErrorMessage(error), 'danger'),
  })
  const { availability } = biometrics

  return (
    <SwitchRow
      icon={FingerprintIcon}
      title={t('biometrics.title')}
      description={
        availability && availability !== 'available' ? t(`biometrics.${availability}`) : null
      }
      value={biometrics.isEnabled && !disabling.isPending}
      isDisabled={availability !== 'available' || disabling.isPending}
      onValueChange={(isOn) =>
        isOn ? navigation.navigate('EnableBiometrics') : disabling.mutate()
      }
    />
  )
}
