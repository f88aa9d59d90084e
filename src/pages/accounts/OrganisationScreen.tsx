import { BuildingsIcon } from 'phosphor-react-native/src/icons/Buildings'
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple'
import { UserPlusIcon } from 'phosphor-react-native/src/icons/UserPlus'
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useAccountListQuery, useMemberListQuery } from '@/api/accounts'
import { AccountAvatar } from '@/components/account/AccountAvatar'
import { QueryListStates } from '@/components/QueryListStates'
import { useOfflineReason } from '@/components/useOfflineReason'
import type { ScreenProps } from '@/core/routeTypes'
import { Banner, Button, EmptyState, IconButton, Screen, Text, useRefreshControl } from '@/ui'

import { InviteSheet } from './components/InviteSheet'
import { LeaveCard } from './components/LeaveCard'
import { MemberListCard } from './components/MemberListCard'
import { PendingMembersCard } from './components/PendingMembersCard'
import { RenameOrganisationSheet } from './components/RenameOrganisationSheet'

export function OrganisationScreen({
  navigation,
  route,
}: ScreenProps<'OrganisationMembers'>): ReactElement {
  const { accountId } = route.params
  const { t } = useTranslation(['accounts', 'document'])
  const accountList = useAccountListQuery().data
  const query = useMemberListQuery(accountId)
  const refreshControl = useRefreshControl(query.refetch)
  const offlineReason = useOfflineReason()
  const [isInviting, setIsInviting] = useState(false)
  const [isRenaming, setIsRenaming] = useState(false)

  const account = accountList?.accounts.find(({ id }) => id === accountId)
  const { members = [], invitations = [] } = query.data ?? {}
  const me = members.find((member) => member.isMe)
  const canManage = account?.role === 'owner'

  if (accountList && !account) {
    return (
      <Screen title={t('members.title')} onBack={navigation.goBack}>
        <EmptyState
          icon={BuildingsIcon}
          title={t('members.removedTitle')}
          actionLabel={t('document:backToDocuments')}
          onAction={navigation.goBack}
        />
      </Screen>
    )
  }

  return (
    <Screen
      title={t('members.title')}
      onBack={navigation.goBack}
      refreshControl={refreshControl}
      headerRight={
        canManage && (
          <IconButton
            icon={PencilSimpleIcon}
            label={t('rename.title')}
            onPress={() => setIsRenaming(true)}
          />
        )
      }
      footer={
        canManage &&
        !query.isLoadingError && (
          <Button
            icon={UserPlusIcon}
            label={t('invite.title')}
            disabledReason={offlineReason}
            onPress={() => setIsInviting(true)}
          />
        )
      }
    >
      {account && (
        <View className="items-center gap-1 py-2">
          <AccountAvatar account={account} size={72} />
          <Text variant="heading" className="mt-2 text-center">
            {account.name}
          </Text>
          <Text color="muted">{t('memberCount', { count: account.memberCount })}</Text>
        </View>
      )}
      <QueryListStates query={query} />
      {account && me && (
        <>
          {members.length + invitations.length === 1 && (
            <Banner
              icon={UsersThreeIcon}
              title={t('members.soloTitle')}
              message={t('members.soloMessage')}
            />
          )}
          <MemberListCard accountId={accountId} members={members} canManage={canManage} />
          {invitations.length > 0 && (
            <PendingMembersCard
              accountId={accountId}
              invitations={invitations}
              canManage={canManage}
            />
          )}
          {members.length > 1 && (
            <LeaveCard account={account} userId={me.userId} onLeft={navigation.goBack} />
          )}
        </>
      )}
      {account && (
        <RenameOrganisationSheet
          account={account}
          isOpen={isRenaming}
          onClose={() => setIsRenaming(false)}
        />
      )}
      <InviteSheet accountId={accountId} isOpen={isInviting} onClose={() => setIsInviting(false)} />
    </Screen>
  )
}
