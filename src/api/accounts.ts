import {
  type QueryClient,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query'

import { useApi, useDependencies } from '@/dependencies'

import { documentKeys } from './documents'
import { QUERY_ROOTS } from './queryClient'
import type { Account, AccountList, AccountRole, MemberList } from './types'

const accountKeys = {
  all: [QUERY_ROOTS.accounts],
  list: [QUERY_ROOTS.accounts, 'list'],
  members: (accountId: string) => [QUERY_ROOTS.accounts, 'members', accountId],
}

/** Erases the cached documents of every account that is not among `accounts`. */
function evictFormerAccounts(queryClient: QueryClient, accounts: Account[]): void {
  queryClient.removeQueries({
    queryKey: documentKeys.all,
    type: 'inactive',
    predicate: ({ queryKey: [, accountId] }) => !accounts.some(({ id }) => id === accountId),
  })
}

/** The user's accounts, Personal first, and their invitations to organisations. */
export function useAccountListQuery(): UseQueryResult<AccountList> {
  const api = useApi()
  return useQuery({
    queryKey: accountKeys.list,
    async queryFn({ client, signal }) {
      const accountList = await api.get('/accounts', { signal })
      evictFormerAccounts(client, accountList.accounts)
      return accountList
    },
  })
}

export function useMemberListQuery(accountId: string): UseQueryResult<MemberList> {
  const api = useApi()
  return useQuery({
    queryKey: accountKeys.members(accountId),
    queryFn: ({ signal }) => api.get('/accounts/{id}/members', { path: { id: accountId }, signal }),
  })
}

/** Each command refetches the accounts before it resolves, and rejects with `ApiError`. */
interface AccountCommands {
  createOrganisation(name: string): Promise<Account>
  renameOrganisation(accountId: string, name: string): Promise<Account>
  acceptInvitation(invitationId: string): Promise<Account>
  refuseInvitation(invitationId: string): Promise<void>
  inviteMember(accountId: string, contact: string, role: AccountRole): Promise<MemberList>
  withdrawInvitation(accountId: string, invitationId: string): Promise<void>
  changeRole(accountId: string, userId: string, role: AccountRole): Promise<MemberList>
  removeMember(accountId: string, userId: string): Promise<void>
  /** Also switches to Personal. */
  leaveOrganisation(accountId: string, userId: string): Promise<void>
}

export function useAccountCommands(): AccountCommands {
  const { api, sessionStore } = useDependencies()
  const queryClient = useQueryClient()

  async function refetchAfter<Result>(request: Promise<Result>): Promise<Result> {
    const result = await request
    await queryClient.invalidateQueries({ queryKey: accountKeys.all })
    return result
  }

  const deleteMembership = (id: string, userId: string): Promise<void> =>
    api.delete('/accounts/{id}/members/{userId}', { path: { id, userId } })

  return {
    createOrganisation: (name) => refetchAfter(api.post('/accounts', { body: { name } })),
    renameOrganisation: (id, name) =>
      refetchAfter(api.patch('/accounts/{id}', { path: { id }, body: { name } })),
    acceptInvitation: (id) =>
      refetchAfter(api.post('/membership-invitations/{id}/accept', { path: { id } })),
    refuseInvitation: (id) =>
      refetchAfter(api.post('/membership-invitations/{id}/refuse', { path: { id } })),
    inviteMember: (id, contact, role) =>
      refetchAfter(
        api.post('/accounts/{id}/invitations', { path: { id }, body: { contact, role } }),
      ),
    withdrawInvitation: (id, invitationId) =>
      refetchAfter(
        api.delete('/accounts/{id}/invitations/{invitationId}', { path: { id, invitationId } }),
      ),
    changeRole: (id, userId, role) =>
      refetchAfter(
        api.patch('/accounts/{id}/members/{userId}', { path: { id, userId }, body: { role } }),
      ),
    removeMember: (id, userId) => refetchAfter(deleteMembership(id, userId)),
    async leaveOrganisation(id, userId) {
      await deleteMembership(id, userId)
      const { activeAccountId, setActiveAccountId } = sessionStore.getState()
      const [personalAccount] =
        queryClient.getQueryData<AccountList>(accountKeys.list)?.accounts ?? []
      if (activeAccountId === id) setActiveAccountId(personalAccount?.id ?? null)
      void queryClient.invalidateQueries({ queryKey: accountKeys.list })
    },
  }
}
