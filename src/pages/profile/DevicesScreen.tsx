import { CheckIcon } from 'phosphor-react-native/src/icons/Check'
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useDeviceListQuery, useProfileCommands } from '@/api/profile'
import type { DeviceSession } from '@/api/types'
import { CommandSheet } from '@/components/CommandSheet'
import { QueryListStates } from '@/components/QueryListStates'
import { useFormatters } from '@/core/formatting'
import type { ScreenProps } from '@/core/routeTypes'
import { Button, Card, ListRow, Screen, showToast, StatusChip, Text, useRefreshControl } from '@/ui'

export function DevicesScreen({ navigation }: ScreenProps<'Devices'>): ReactElement {
  const { t } = useTranslation(['profile', 'common'])
  const { formatShortDateTime } = useFormatters()
  const commands = useProfileCommands()
  const query = useDeviceListQuery()
  const refreshControl = useRefreshControl(query.refetch)
  const [selectedDevice, setSelectedDevice] = useState<DeviceSession | null>(null)
  const getName = (device: DeviceSession): string => device.deviceName ?? t('devices.unknown')

  return (
    <Screen title={t('devices.title')} onBack={navigation.goBack} refreshControl={refreshControl}>
      <Text color="muted" className="px-1">
        {t('devices.description')}
      </Text>
      <QueryListStates query={query} />
      {query.data && (
        <Card className="py-2">
          {query.data.map((device) => (
            <ListRow
              key={device.id}
              icon={DeviceMobileIcon}
              title={getName(device)}
              description={
                device.isCurrent
                  ? null
                  : t('devices.lastSeen', { time: formatShortDateTime(device.lastSeenAt) })
              }
              trailing={
                device.isCurrent ? (
                  <StatusChip icon={CheckIcon} tone="success" label={t('devices.current')} />
                ) : (
                  <Button
                    variant="dangerTonal"
                    size="small"
                    label={t('devices.signOut')}
                    accessibilityLabel={t('devices.signOutLabel', { name: getName(device) })}
                    onPress={() => setSelectedDevice(device)}
                  />
                )
              }
            />
          ))}
        </Card>
      )}
      {selectedDevice && (
        <CommandSheet
          isOpen
          isDestructive
          onClose={() => setSelectedDevice(null)}
          title={t('devices.signOutTitle', { name: getName(selectedDevice) })}
          message={t('devices.signOutMessage')}
          confirmLabel={t('devices.signOut')}
          onConfirm={async () => {
            await commands.signOutDevice(selectedDevice.id)
            showToast(t('devices.signedOut'))
          }}
        />
      )}
    </Screen>
  )
}
