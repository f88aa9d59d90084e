import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { string } from 'yup'

import { useAccountCommands } from '@/api/accounts'
import type { Account } from '@/api/types'
import { PromptSheet } from '@/components/PromptSheet'

interface RenameOrganisationSheetProps {
  account: Account
  isOpen: boolean
  onClose: () => void
}

export function RenameOrganisationSheet({
  account,
  ...sheetProps
}: RenameOrganisationSheetProps): ReactElement {
  const { t } = useTranslation(['accounts', 'common'])
  const commands = useAccountCommands()
  return (
    <PromptSheet
      {...sheetProps}
      title={t('rename.title')}
      message={t('rename.message')}
      confirmLabel={t('common:save')}
      initialText={account.name}
      field={{ label: t('create.nameLabel'), autoCapitalize: 'words' }}
      schema={string().trim().required(t('create.nameRequired'))}
      onSubmit={(name) => commands.renameOrganisation(account.id, name)}
    />
  )
}
