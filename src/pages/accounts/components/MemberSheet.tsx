import { UserMinusIcon } from 'phosphor-react-native/src/icons/UserMinus'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useAccountCommands } from '@/api/accounts'
import type { Member } from '@/api/types'
import { CommandSheet } from '@/components/CommandSheet'
import { ListRow, showToast } from '@/ui'

import { RolePicker } from './RolePicker'

interface MemberSheetProps {
  accountId: string
  member: Member
  onClose: () => void
}

/** Changes the role of `member`, or removes them. It is open while mounted. */
export function MemberSheet({ accountId, member, onClose }: MemberSheetProps): ReactElement {
  const { t } = useTranslation('accounts')
  const commands = useAccountCommands()
  const [role, setRole] = useState(member.role)
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false)
  const { userId, name } = member

  async function changeRole(): Promise<void> {
    if (role === member.role) return
    await commands.changeRole(accountId, userId, role)
    showToast(t('members.roleChanged'))
  }

  async function removeMember(): Promise<void> {
    await commands.removeMember(accountId, userId)
    showToast(t('remove.done', { name }))
  }

  return (
    <>
      <CommandSheet
        isOpen={!isConfirmingRemoval}
        onClose={onClose}
        title={name}
        confirmLabel={t('members.saveRole')}
        onConfirm={changeRole}
      >
        <RolePicker value={role} onChange={setRole} />
        {!member.isMe && (
          <ListRow
            isDestructive
            icon={UserMinusIcon}
            title={t('remove.action')}
            onPress={() => setIsConfirmingRemoval(true)}
          />
        )}
      </CommandSheet>
      <CommandSheet
        isOpen={isConfirmingRemoval}
        onClose={onClose}
        isDestructive
        title={t('remove.title', { name })}
        message={t('remove.message')}
        confirmLabel={t('remove.confirm')}
        onConfirm={removeMember}
      />
    </>
  )
}
