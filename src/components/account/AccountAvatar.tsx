import type { ReactElement } from 'react'

import { useAccountListQuery } from '@/api/accounts'
import { useMeQuery } from '@/api/me'
import type { Account } from '@/api/types'
import { getRecipientColor } from '@/theme'
import { Avatar } from '@/ui'

/** The initials of the user for Personal, and of the name for an organisation. */
export function AccountAvatar({ account, size }: { account: Account; size: number }): ReactElement {
  const me = useMeQuery().data
  const accounts = useAccountListQuery().data?.accounts ?? []
  const accountIndex = accounts.findIndex(({ id }) => id === account.id)

  return account.type === 'personal' ? (
    <Avatar name={me?.name ?? account.name} size={size} />
  ) : (
    <Avatar
      name={account.name}
      size={size}
      shape="square"
      color={getRecipientColor(accountIndex)}
    />
  )
}
