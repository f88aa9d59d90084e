import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useAccountCommands } from '@/api/accounts'
import type { Account } from '@/api/types'
import { CommandSheet } from '@/components/CommandSheet'
import { Card, ListRow, showToast } from '@/ui'

interface LeaveCardProps {
  account: Account
  userId: string
  onLeft: () => void
}

export function LeaveCard({ account, userId, onLeft }: LeaveCardProps): ReactElement {
  const { t } = useTranslation('accounts')
  const commands = useAccountCommands()
  const [isConfirming, setIsConfirming] = useState(false)
  const { id, name } = account

  async function leaveOrganisation(): Promise<void> {
    await commands.leaveOrganisation(id, userId)
    showToast(t('leave.done', { name }))
    onLeft()
  }

  return (
    <Card className="py-2">
      <ListRow
        isDestructive
        icon={SignOutIcon}
        title={t('leave.action')}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <CommandSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        isDestructive
        title={t('leave.title', { name })}
        message={t('leave.message')}
        confirmLabel={t('leave.confirm')}
        onConfirm={leaveOrganisation}
      />
    </Card>
  )
}
