import { useNavigation } from '@react-navigation/native'
import { BellIcon } from 'phosphor-react-native/src/icons/Bell'
import { IdentificationCardIcon } from 'phosphor-react-native/src/icons/IdentificationCard'
import { TrayIcon } from 'phosphor-react-native/src/icons/Tray'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useCaseListQuery } from '@/api/staffCases'
import { useStaffInboxQuery } from '@/api/support'
import { Card, ListRow, StatusChip } from '@/ui'

export function StaffCard(): ReactElement {
  const { t } = useTranslation('staff')
  const { navigate } = useNavigation()
  const caseCount = useCaseListQuery().data?.length
  const conversationCount = useStaffInboxQuery().data?.filter((row) => row.unreadCount > 0).length

  const renderCount = (count = 0): ReactElement | undefined =>
    count > 0 ? (
      <StatusChip icon={BellIcon} tone="warning" label={t('waitingCount', { count })} />
    ) : undefined

  return (
    <Card title={t('title')} className="pb-2">
      <ListRow
        icon={IdentificationCardIcon}
        title={t('cases.title')}
        trailing={renderCount(caseCount)}
        onPress={() => navigate('StaffCases')}
      />
      <ListRow
        icon={TrayIcon}
        title={t('inbox.title')}
        trailing={renderCount(conversationCount)}
        onPress={() => navigate('StaffInbox')}
      />
    </Card>
  )
}
