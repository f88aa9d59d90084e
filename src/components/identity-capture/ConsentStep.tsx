import { CertificateIcon } from 'phosphor-react-native/src/icons/Certificate'
import { IdentificationCardIcon } from 'phosphor-react-native/src/icons/IdentificationCard'
import { ScanSmileyIcon } from 'phosphor-react-native/src/icons/ScanSmiley'
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { KycPurpose } from '@/api/types'
import { useErrorMessage } from '@/core/errors'
import { Banner, Button, Card, Checkbox, IconTile, Screen, Text } from '@/ui'

import { GateHeader } from '../GateHeader'
import { useOfflineReason } from '../useOfflineReason'

const ITEM_ICONS = {
  card: IdentificationCardIcon,
  selfie: ScanSmileyIcon,
  certificate: CertificateIcon,
  privacy: ShieldCheckIcon,
}

const ITEMS: Record<KycPurpose, (keyof typeof ITEM_ICONS)[]> = {
  enrollment: ['card', 'selfie', 'privacy'],
  renewal: ['selfie', 'certificate', 'privacy'],
  pin_reset: ['selfie', 'privacy'],
}

interface ConsentStepProps {
  purpose: KycPurpose
  notice?: string | null
  hasConsented: boolean
  onConsentChange: (hasConsented: boolean) => void
  error: Error | null
  isStarting: boolean
  onStart: () => void
  onBack?: () => void
  secondaryAction?: ReactNode
}

export function ConsentStep(props: ConsentStepProps): ReactElement {
  const { purpose, notice, hasConsented, error, onBack } = props
  const { t } = useTranslation('identity')
  const getErrorMessage = useErrorMessage()
  const offlineReason = useOfflineReason()

  return (
    <Screen
      onBack={onBack}
      header={onBack ? undefined : <GateHeader />}
      largeTitle={t(`consent.${purpose}.title`)}
      footer={
        <>
          {error && <Banner tone="danger" message={getErrorMessage(error)} />}
          <Checkbox
            label={t('consent.agreement')}
            isChecked={hasConsented}
            onChange={props.onConsentChange}
          />
          <Button
            label={t('consent.start')}
            isDisabled={!hasConsented}
            disabledReason={offlineReason}
            isLoading={props.isStarting}
            onPress={props.onStart}
          />
          {props.secondaryAction}
        </>
      }
    >
      <Text variant="bodyLarge" color="muted" className="-mt-1 mb-1">
        {t(`consent.${purpose}.description`)}
      </Text>
      {notice ? <Banner tone="danger" message={notice} /> : null}
      <Card className="gap-4">
        {ITEMS[purpose].map((item) => (
          <View key={item} className="flex-row gap-3">
            <IconTile icon={ITEM_ICONS[item]} tone={item === 'privacy' ? 'success' : 'accent'} />
            <View className="flex-1 gap-0.5">
              <Text variant="subheading">{t(`consent.items.${item}.title`)}</Text>
              <Text color="muted">{t(`consent.items.${item}.description`)}</Text>
            </View>
          </View>
        ))}
      </Card>
    </Screen>
  )
}
