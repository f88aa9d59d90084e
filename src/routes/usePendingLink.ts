import { type NavigationContainerRef, StackActions } from '@react-navigation/native'
import { useEffect, useEffectEvent } from 'react'

import { useAccountListQuery } from '@/api/accounts'
import type { AppLink } from '@/core/appLinks'
import type { RootStackParamList } from '@/core/routeTypes'
import { useDependencies, useSession } from '@/dependencies'

/** Opens the stored link once `navigation` is ready and the app is unlocked. */
export function usePendingLink(
  navigation: NavigationContainerRef<RootStackParamList>,
  isReady: boolean,
): void {
  const { sessionStore } = useDependencies()
  const pendingLink = useSession((state) => (state.isAppLocked ? null : state.pendingLink))
  const accountQuery = useAccountListQuery()
  const canOpen = isReady && !accountQuery.isPending

  function openDocument(documentId: string, accountId: string | null): void {
    const { activeAccountId, setActiveAccountId } = sessionStore.getState()
    const account = accountQuery.data?.accounts.find(({ id, type }) =>
      accountId ? id === accountId : type === 'personal',
    )
    if (account && account.id !== activeAccountId) {
      // The open screens belong to the previous account.
      navigation.dispatch(StackActions.popTo('Tabs'))
      setActiveAccountId(account.id)
    }
    navigation.dispatch(StackActions.push('DocumentDetail', { documentId }))
  }

  const openLink = useEffectEvent((link: AppLink) => {
    sessionStore.getState().setPendingLink(null)
    if (link.type === 'document') openDocument(link.documentId, link.accountId)
    else if (link.type === 'invitation')
      navigation.dispatch(StackActions.push('Invitation', { token: link.token }))
    else navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Verify' }))
  })

  useEffect(() => {
    if (canOpen && pendingLink) openLink(pendingLink)
  }, [canOpen, pendingLink])
}
