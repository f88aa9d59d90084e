import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useAccountListQuery } from '@/api/accounts'
import { useDocumentCommands } from '@/api/documentCommands'
import type { Account, Document } from '@/api/types'
import { AccountAvatar } from '@/components/account/AccountAvatar'
import { useAccountName } from '@/components/account/useAccountName'
import { useErrorMessage } from '@/core/errors'
import { useSession } from '@/dependencies'
import { Banner, ListRow, Sheet, showToast } from '@/ui'

interface MoveSheetProps {
  document: Document
  isOpen: boolean
  onClose: () => void
}

/** Moves a received document to another account of the user, and switches to that account. */
export function MoveSheet({ document, isOpen, onClose }: MoveSheetProps): ReactElement {
  const { t } = useTranslation('document')
  const getAccountName = useAccountName()
  const getErrorMessage = useErrorMessage()
  const setActiveAccountId = useSession((state) => state.setActiveAccountId)
  const commands = useDocumentCommands(document)
  const accounts = useAccountListQuery().data?.accounts ?? []
  const { mutate, isPending, variables, error } = useMutation({
    async mutationFn(account: Account) {
      await commands.moveDocument(account.id)
      setActiveAccountId(account.id)
      showToast(t('move.done', { name: getAccountName(account) }))
      onClose()
    },
  })

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('actions.move')}
      description={t('move.message')}
    >
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <View>
        {accounts
          .filter(({ id }) => id !== document.accountId)
          .map((account) => (
            <ListRow
              key={account.id}
              leading={<AccountAvatar account={account} size={44} />}
              title={getAccountName(account)}
              isLoading={isPending && variables.id === account.id}
              isDisabled={isPending}
              onPress={() => mutate(account)}
            />
          ))}
      </View>
    </Sheet>
  )
}
