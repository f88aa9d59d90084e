import { CertificateIcon } from 'phosphor-react-native/src/icons/Certificate'
import { FilesIcon } from 'phosphor-react-native/src/icons/Files'
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks'
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck'
import { UserIcon } from 'phosphor-react-native/src/icons/User'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useProfileCommands } from '@/api/profile'
import { useOfflineReason } from '@/components/useOfflineReason'
import type { ScreenProps } from '@/core/routeTypes'
import { Banner, Button, Card, ListRow, Screen, showToast } from '@/ui'

import { PinStep } from './components/PinStep'

const CONSEQUENCES = {
  erased: [
    { key: 'profile', icon: UserIcon },
    { key: 'certificate', icon: CertificateIcon },
    { key: 'openDocuments', icon: FilesIcon },
  ],
  kept: [
    { key: 'signedDocuments', icon: SealCheckIcon },
    { key: 'records', icon: ListChecksIcon },
  ],
} as const

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation('profile')
  const commands = useProfileCommands()
  const offlineReason = useOfflineReason()
  const [isConfirming, setIsConfirming] = useState(false)

  async function deleteAccount(pin: string): Promise<void> {
    await commands.deleteAccount(pin)
    showToast(t('deletion.done'))
  }

  if (isConfirming) {
    return (
      <PinStep
        title={t('deletion.title')}
        description={t('deletion.pinDescription')}
        onSubmit={deleteAccount}
        onBack={() => setIsConfirming(false)}
      />
    )
  }
  return (
    <Screen
      title={t('deletion.title')}
      onBack={navigation.goBack}
      footer={
        <Button
          variant="danger"
          label={t('deletion.action')}
          disabledReason={offlineReason}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <Banner tone="danger" title={t('deletion.warningTitle')} message={t('deletion.warning')} />
      {(['erased', 'kept'] as const).map((group) => (
        <Card key={group} title={t(`deletion.${group}`)} className="pb-2">
          {CONSEQUENCES[group].map(({ key, icon }) => (
            <ListRow
              key={key}
              icon={icon}
              title={t(`deletion.items.${key}.title`)}
              description={t(`deletion.items.${key}.description`)}
            />
          ))}
        </Card>
      ))}
    </Screen>
  )
}
