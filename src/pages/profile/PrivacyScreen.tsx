import { useMutation } from '@tanstack/react-query'
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple'
import { FilesIcon } from 'phosphor-react-native/src/icons/Files'
import { IdentificationCardIcon } from 'phosphor-react-native/src/icons/IdentificationCard'
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin'
import { ScanSmileyIcon } from 'phosphor-react-native/src/icons/ScanSmiley'
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useProfileCommands } from '@/api/profile'
import { useOfflineReason } from '@/components/useOfflineReason'
import { useErrorMessage } from '@/core/errors'
import type { ScreenProps } from '@/core/routeTypes'
import { Card, ListRow, Screen, showToast } from '@/ui'

const STORED_DATA = [
  { key: 'identity', icon: IdentificationCardIcon },
  { key: 'face', icon: ScanSmileyIcon },
  { key: 'documents', icon: FilesIcon },
  { key: 'audit', icon: MapPinIcon },
] as const

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactElement {
  const { t } = useTranslation('profile')
  const commands = useProfileCommands()
  const getErrorMessage = useErrorMessage()
  const offlineReason = useOfflineReason()
  const exporting = useMutation({
    mutationFn: () => commands.exportData(),
    onSuccess(isSaved) {
      if (isSaved) showToast(t('privacy.exported'))
    },
    onError: (error) => showToast(getErrorMessage(error), 'danger'),
  })

  return (
    <Screen title={t('privacy.title')} onBack={navigation.goBack}>
      <Card title={t('privacy.storedTitle')} className="pb-2">
        {STORED_DATA.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`privacy.stored.${key}.title`)}
            description={t(`privacy.stored.${key}.description`)}
          />
        ))}
      </Card>
      <Card title={t('privacy.rightsTitle')} className="pb-2">
        <ListRow
          icon={DownloadSimpleIcon}
          title={t('privacy.export')}
          description={offlineReason ?? t('privacy.exportDescription')}
          isDisabled={offlineReason !== null}
          isLoading={exporting.isPending}
          onPress={exporting.mutate}
        />
        <ListRow
          isDestructive
          icon={TrashIcon}
          title={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
    </Screen>
  )
}
