import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useAccountCommands } from '@/api/accounts'
import type { AccountRole } from '@/api/types'
import { ContactPromptSheet } from '@/components/ContactPromptSheet'
import { showToast } from '@/ui'

import { RolePicker } from './RolePicker'

interface InviteSheetProps {
  accountId: string
  isOpen: boolean
  onClose: () => void
}

export function InviteSheet({ accountId, ...sheetProps }: InviteSheetProps): ReactElement {
  const { t } = useTranslation('accounts')
  const commands = useAccountCommands()
  const [role, setRole] = useState<AccountRole>('member')

  async function inviteMember(contact: string): Promise<void> {
    await commands.inviteMember(accountId, contact, role)
    setRole('member')
    showToast(t('invite.sent'))
  }

  return (
    <ContactPromptSheet
      {...sheetProps}
      title={t('invite.title')}
      message={t('invite.message')}
      confirmLabel={t('invite.submit')}
      onSubmit={inviteMember}
    >
      <RolePicker value={role} onChange={setRole} />
    </ContactPromptSheet>
  )
}
