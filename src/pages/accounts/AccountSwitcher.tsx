import { CaretUpDownIcon } from 'phosphor-react-native/src/icons/CaretUpDown'
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useAccountListQuery } from '@/api/accounts'
import { AccountAvatar } from '@/components/account/AccountAvatar'
import { useAccountName } from '@/components/account/useAccountName'
import { useSession } from '@/dependencies'
import { Button, Chip, Icon, Sheet, Skeleton } from '@/ui'

import { AccountRow } from './components/AccountRow'
import { CreateOrganisationSheet } from './components/CreateOrganisationSheet'
import { InvitationCard } from './components/InvitationCard'

interface AccountSwitcherProps {
  onOpenMembers: (accountId: string) => void
}

/** The chip with the active account, and the sheets that switch, join and create accounts. */
export function AccountSwitcher({ onOpenMembers }: AccountSwitcherProps): ReactElement {
  const { t } = useTranslation('accounts')
  const getAccountName = useAccountName()
  const activeAccountId = useSession((state) => state.activeAccountId)
  const setActiveAccountId = useSession((state) => state.setActiveAccountId)
  const { data, refetch } = useAccountListQuery()
  const [openSheet, setOpenSheet] = useState<'switch' | 'create' | null>(null)
  const closeSheet = (): void => setOpenSheet(null)

  const activeAccount = data?.accounts.find(({ id }) => id === activeAccountId)
  if (!data || !activeAccount) return <Skeleton className="h-11 w-36 rounded-full" />

  const name = getAccountName(activeAccount)
  const hasUpdates =
    data.invitations.length > 0 ||
    data.accounts.some((account) => account !== activeAccount && account.waitingDocumentCount > 0)

  function selectAccount(accountId: string): void {
    setActiveAccountId(accountId)
    closeSheet()
  }

  function openMembers(accountId: string): void {
    selectAccount(accountId)
    onOpenMembers(accountId)
  }

  return (
    <>
      <View className="shrink">
        <Chip
          label={name}
          accessibilityLabel={t(hasUpdates ? 'switcher.openWithUpdates' : 'switcher.open', {
            name,
          })}
          leading={<AccountAvatar account={activeAccount} size={32} />}
          trailing={<Icon icon={CaretUpDownIcon} size={16} />}
          onPress={() => {
            setOpenSheet('switch')
            void refetch()
          }}
          className="pr-3"
        />
        {hasUpdates && (
          <View className="absolute right-0 top-0 h-3.5 w-3.5 rounded-full border-2 border-background bg-danger" />
        )}
      </View>

      <Sheet isOpen={openSheet === 'switch'} onClose={closeSheet} title={t('switcher.title')}>
        <View className="gap-1">
          {data.accounts.map((account) => (
            <AccountRow
              key={account.id}
              account={account}
              isActive={account === activeAccount}
              onSelect={() => selectAccount(account.id)}
              onOpenMembers={() => openMembers(account.id)}
            />
          ))}
        </View>
        {data.invitations.map((invitation) => (
          <InvitationCard key={invitation.id} invitation={invitation} onJoined={selectAccount} />
        ))}
        <Button
          variant="secondary"
          icon={PlusIcon}
          label={t('create.title')}
          onPress={() => setOpenSheet('create')}
        />
      </Sheet>

      <CreateOrganisationSheet
        isOpen={openSheet === 'create'}
        onClose={closeSheet}
        onCreated={openMembers}
      />
    </>
  )
}
