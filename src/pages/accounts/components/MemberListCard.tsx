import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { Member } from '@/api/types'
import { getRecipientColor } from '@/theme'
import { Avatar, Card, ListRow } from '@/ui'

import { MemberSheet } from './MemberSheet'

interface MemberListCardProps {
  accountId: string
  members: Member[]
  canManage: boolean
}

export function MemberListCard({
  accountId,
  members,
  canManage,
}: MemberListCardProps): ReactElement {
  const { t } = useTranslation('accounts')
  const [selectedMember, setSelectedMember] = useState<Member | null>(null)

  return (
    <Card className="py-2">
      {members.map((member, index) => (
        <ListRow
          key={member.userId}
          leading={<Avatar name={member.name} color={getRecipientColor(index)} />}
          title={member.isMe ? t('members.you', { name: member.name }) : member.name}
          description={t(`roles.${member.role}`)}
          onPress={canManage && members.length > 1 ? () => setSelectedMember(member) : undefined}
        />
      ))}
      {selectedMember && (
        <MemberSheet
          accountId={accountId}
          member={selectedMember}
          onClose={() => setSelectedMember(null)}
        />
      )}
    </Card>
  )
}
