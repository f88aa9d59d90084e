import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { string } from 'yup'

import { useAccountCommands } from '@/api/accounts'
import { PromptSheet } from '@/components/PromptSheet'

interface CreateOrganisationSheetProps {
  isOpen: boolean
  onClose: () => void
  onCreated: (accountId: string) => void
}

export function CreateOrganisationSheet({
  onCreated,
  ...sheetProps
}: CreateOrganisationSheetProps): ReactElement {
  const { t } = useTranslation('accounts')
  const commands = useAccountCommands()
  return (
    <PromptSheet
      {...sheetProps}
      title={t('create.title')}
      message={t('create.message')}
      confirmLabel={t('create.submit')}
      field={{ label: t('create.nameLabel'), autoCapitalize: 'words' }}
      schema={string().trim().required(t('create.nameRequired'))}
      onSubmit={async (name) => onCreated((await commands.createOrganisation(name)).id)}
    />
  )
}
