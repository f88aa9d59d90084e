import { WarningIcon } from 'phosphor-react-native/src/icons/Warning'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { string } from 'yup'

import { useDocumentCommands } from '@/api/documentCommands'
import type { Document } from '@/api/types'
import { CommandSheet } from '@/components/CommandSheet'
import { PromptSheet } from '@/components/PromptSheet'
import { useAdapters } from '@/dependencies'
import { Banner, showToast, Text } from '@/ui'

import type { DocumentActions } from '../useDocumentActions'

const MIN_RETURN_NOTE_LENGTH = 10
const NOTE_FIELD = { multiline: true, maxLength: 1000 }

type Decision = 'approve' | 'return' | 'decline' | 'cancel'

interface DecisionSheetsProps {
  document: Document
  actions: DocumentActions
}

/** The sheets that approve, return, decline and cancel a document in progress. */
export function DecisionSheets({ document, actions }: DecisionSheetsProps): ReactElement {
  const { t } = useTranslation('document')
  const { haptics } = useAdapters()
  const commands = useDocumentCommands(document)
  const signatureCount = document.recipients.filter(({ state }) => state === 'signed').length
  const minLength = MIN_RETURN_NOTE_LENGTH

  function getSheetProps(
    decision: Decision,
  ): Record<'title' | 'message' | 'confirmLabel', string> & { isOpen: boolean; onClose(): void } {
    return {
      isOpen: actions.openSheet === decision,
      onClose: () => actions.setOpenSheet(null),
      title: t(`${decision}.title`),
      message: t(`${decision}.message`, { name: document.senderName }),
      confirmLabel: t(`${decision}.confirm`),
    }
  }

  async function reportSuccess(decision: Decision, request: Promise<Document>): Promise<void> {
    await request
    haptics.playSuccess()
    showToast(t(`${decision}.done`))
  }

  return (
    <>
      <CommandSheet
        {...getSheetProps('approve')}
        onConfirm={() => reportSuccess('approve', commands.approveDocument())}
      >
        <Text variant="caption" color="muted">
          {t('locationNote')}
        </Text>
      </CommandSheet>
      <PromptSheet
        {...getSheetProps('return')}
        field={{ ...NOTE_FIELD, label: t('return.label'), hint: t('return.hint', { minLength }) }}
        schema={string().defined().trim().min(minLength, t('return.tooShort', { minLength }))}
        onSubmit={(note) => reportSuccess('return', commands.returnDocument(note))}
      >
        {signatureCount > 0 && (
          <Banner
            tone="warning"
            icon={WarningIcon}
            message={t('return.discardWarning', { count: signatureCount })}
          />
        )}
      </PromptSheet>
      <PromptSheet
        {...getSheetProps('decline')}
        isDestructive
        field={{ ...NOTE_FIELD, label: t('decline.label'), hint: t('locationNote') }}
        schema={string().trim().required(t('decline.tooShort'))}
        onSubmit={(reason) => reportSuccess('decline', commands.declineDocument(reason))}
      />
      <PromptSheet
        {...getSheetProps('cancel')}
        isDestructive
        cancelLabel={t('cancel.keep')}
        field={{ ...NOTE_FIELD, label: t('cancel.label'), hint: t('locationNote') }}
        schema={string().defined().trim()}
        onSubmit={(reason) => reportSuccess('cancel', commands.cancelDocument(reason))}
      />
    </>
  )
}
