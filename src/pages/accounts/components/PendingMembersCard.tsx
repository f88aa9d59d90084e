import { ChatCircleDotsIcon } from 'phosphor-react-native/src/icons/ChatCircleDots'
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple'
import { XIcon } from 'phosphor-react-native/src/icons/X'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useAccountCommands } from '@/api/accounts'
import type { PendingMember } from '@/api/types'
import { CommandSheet } from '@/components/CommandSheet'
import { formatContact } from '@/core/contact'
import { Card, IconButton, ListRow, showToast } from '@/ui'

interface PendingMembersCardProps {
  accountId: string
  invitations: PendingMember[]
  canManage: boolean
}

export function PendingMembersCard({
  accountId,
  invitations,
  canManage,
}: PendingMembersCardProps): ReactElement {
  const { t } = useTranslation('accounts')
  const commands = useAccountCommands()
  const [selectedInvitation, setSelectedInvitation] = useState<PendingMember | null>(null)

  async function withdrawInvitation({ id }: PendingMember): Promise<void> {
    await commands.withdrawInvitation(accountId, id)
    showToast(t('withdraw.done'))
  }

  return (
    <Card title={t('members.invited')} className="pb-2">
      {invitations.map((invitation) => (
        <ListRow
          key={invitation.id}
          icon={invitation.contact.includes('@') ? EnvelopeSimpleIcon : ChatCircleDotsIcon}
          title={formatContact(invitation.contact)}
          description={t(`roles.${invitation.role}`)}
          trailing={
            canManage && (
              <IconButton
                icon={XIcon}
                variant="plain"
                label={t('withdraw.action', { contact: invitation.contact })}
                onPress={() => setSelectedInvitation(invitation)}
                className="-mr-3"
              />
            )
          }
        />
      ))}
      {selectedInvitation && (
        <CommandSheet
          isOpen
          onClose={() => setSelectedInvitation(null)}
          isDestructive
          title={t('withdraw.title')}
          message={t('withdraw.message', { contact: formatContact(selectedInvitation.contact) })}
          confirmLabel={t('withdraw.confirm')}
          onConfirm={() => withdrawInvitation(selectedInvitation)}
        />
      )}
    </Card>
  )
}
