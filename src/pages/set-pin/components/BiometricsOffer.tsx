import { useMutation } from '@tanstack/react-query'
import { FingerprintIcon } from 'phosphor-react-native/src/icons/Fingerprint'
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useBiometrics } from '@/api/biometrics'
import { useErrorMessage } from '@/core/errors'
import { Banner, Button, EmptyState, Icon, Screen, showToast } from '@/ui'

interface BiometricsOfferProps {
  /** The PIN that the user has just set, which enrollment needs. */
  pin: string
  onFinish: () => void
}

export function BiometricsOffer({ pin, onFinish }: BiometricsOfferProps): ReactElement {
  const { t } = useTranslation(['pin', 'common'])
  const getErrorMessage = useErrorMessage()
  const biometrics = useBiometrics()
  const enable = useMutation({
    mutationFn: () => biometrics.enable(pin),
    onSuccess(isEnabled) {
      if (!isEnabled) return
      showToast(t('biometrics.enabled'))
      onFinish()
    },
  })

  return (
    <Screen
      footerVariant="plain"
      footer={
        <>
          {enable.error && <Banner tone="danger" message={getErrorMessage(enable.error)} />}
          <Button
            label={t('biometrics.enable')}
            icon={FingerprintIcon}
            isLoading={enable.isPending}
            onPress={() => enable.mutate()}
          />
          <Button variant="text" size="small" label={t('common:later')} onPress={onFinish} />
        </>
      }
    >
      <EmptyState
        illustration={
          <View className="mb-3 h-46 w-46 items-center justify-center rounded-full bg-accent-subtle">
            <View className="h-28 w-28 items-center justify-center rounded-full bg-surface">
              <Icon icon={FingerprintIcon} color="accent" size={64} />
            </View>
          </View>
        }
        title={t('biometrics.title')}
        message={t('biometrics.description')}
      />
      <Banner tone="success" icon={ShieldCheckIcon} message={t('biometrics.privacy')} />
    </Screen>
  )
}
