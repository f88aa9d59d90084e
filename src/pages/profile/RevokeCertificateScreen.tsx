import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useProfileCommands } from '@/api/profile'
import { useOfflineReason } from '@/components/useOfflineReason'
import type { ScreenProps } from '@/core/routeTypes'
import { Banner, Button, Card, ChoiceRow, Screen, showToast } from '@/ui'

import { PinStep } from './components/PinStep'

const REASONS = [
  'key_compromise',
  'affiliation_changed',
  'cessation_of_operation',
  'unspecified',
] as const

export function RevokeCertificateScreen({
  navigation,
}: ScreenProps<'RevokeCertificate'>): ReactElement {
  const { t } = useTranslation(['profile', 'common'])
  const commands = useProfileCommands()
  const offlineReason = useOfflineReason()
  const [reason, setReason] = useState<(typeof REASONS)[number] | null>(null)
  const [isConfirming, setIsConfirming] = useState(false)

  if (reason && isConfirming) {
    const revokeCertificate = async (pin: string): Promise<void> => {
      await commands.revokeCertificate(reason, pin)
      showToast(t('revoke.done'))
      navigation.goBack()
    }
    return (
      <PinStep
        title={t('revoke.title')}
        description={t('revoke.pinDescription')}
        onSubmit={revokeCertificate}
        onBack={() => setIsConfirming(false)}
      />
    )
  }

  return (
    <Screen
      title={t('revoke.title')}
      onBack={navigation.goBack}
      footer={
        <Button
          variant="danger"
          label={t('common:continue')}
          disabledReason={offlineReason ?? (reason ? null : t('revoke.reasonRequired'))}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <Banner
        tone="danger"
        icon={ProhibitIcon}
        title={t('revoke.warningTitle')}
        message={t('revoke.warning')}
      />
      <Card title={t('revoke.reasonTitle')}>
        <View role="radiogroup" aria-label={t('revoke.reasonTitle')} className="-mx-2 -mb-2 gap-1">
          {REASONS.map((option) => (
            <ChoiceRow
              key={option}
              title={t(`revoke.reasons.${option}`)}
              isSelected={option === reason}
              onPress={() => setReason(option)}
            />
          ))}
        </View>
      </Card>
    </Screen>
  )
}
