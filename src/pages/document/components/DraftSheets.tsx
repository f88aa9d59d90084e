import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { string } from 'yup'

import { useDocumentCommands } from '@/api/documentCommands'
import { MAX_TITLE_LENGTH } from '@/api/drafts'
import type { Document } from '@/api/types'
import { CommandSheet } from '@/components/CommandSheet'
import { PromptSheet } from '@/components/PromptSheet'
import { showToast } from '@/ui'

import type { DocumentActions } from '../useDocumentActions'

interface DraftSheetsProps {
  document: Document
  actions: DocumentActions
}

/** The sheets that rename and delete a draft. */
export function DraftSheets({ document, actions }: DraftSheetsProps): ReactElement {
  const { t } = useTranslation('document')
  const navigation = useNavigation()
  const commands = useDocumentCommands(document)
  const closeSheet = (): void => actions.setOpenSheet(null)

  async function deleteDraft(): Promise<void> {
    await commands.deleteDocument()
    showToast(t('delete.done'))
    navigation.goBack()
  }

  return (
    <>
      <PromptSheet
        isOpen={actions.openSheet === 'rename'}
        onClose={closeSheet}
        title={t('rename.title')}
        confirmLabel={t('rename.confirm')}
        initialText={document.title}
        field={{ label: t('rename.label'), maxLength: MAX_TITLE_LENGTH }}
        schema={string().trim().required(t('rename.tooShort'))}
        onSubmit={commands.renameDocument}
      />
      <CommandSheet
        isOpen={actions.openSheet === 'delete'}
        onClose={closeSheet}
        isDestructive
        title={t('delete.title')}
        message={t('delete.message', { title: document.title })}
        confirmLabel={t('delete.confirm')}
        onConfirm={deleteDraft}
      />
    </>
  )
}
