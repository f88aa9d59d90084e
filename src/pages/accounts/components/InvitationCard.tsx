import { useMutation } from '@tanstack/react-query'
import { BuildingsIcon } from 'phosphor-react-native/src/icons/Buildings'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useAccountCommands } from '@/api/accounts'
import type { MembershipInvitation } from '@/api/types'
import { useErrorMessage } from '@/core/errors'
import { Banner, Button, IconTile, ListRow, showToast } from '@/ui'

interface InvitationCardProps {
  invitation: MembershipInvitation
  onJoined: (accountId: string) => void
}

export function InvitationCard({ invitation, onJoined }: InvitationCardProps): ReactElement {
  const { t } = useTranslation('accounts')
  const getErrorMessage = useErrorMessage()
  const commands = useAccountCommands()
  const { id, organisationName, inviterName, role } = invitation
  const { mutate, isPending, variables, error } = useMutation({
    async mutationFn(answer: 'accept' | 'refuse') {
      if (answer === 'refuse') return commands.refuseInvitation(id)
      const account = await commands.acceptInvitation(id)
      showToast(t('invitation.accepted', { name: account.name }))
      onJoined(account.id)
    },
  })

  return (
    <View className="gap-2 rounded-2xl border border-border px-3 pb-3 pt-1">
      <ListRow
        leading={<IconTile icon={BuildingsIcon} />}
        title={organisationName}
        description={t(`invitation.message.${role}`, { inviterName })}
      />
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <View className="flex-row gap-2">
        {(['refuse', 'accept'] as const).map((answer) => (
          <Button
            key={answer}
            size="small"
            variant={answer === 'accept' ? 'primary' : 'secondary'}
            label={t(`invitation.${answer}`)}
            onPress={() => mutate(answer)}
            isLoading={isPending && variables === answer}
            isDisabled={isPending && variables !== answer}
            className="flex-1"
          />
        ))}
      </View>
    </View>
  )
}
