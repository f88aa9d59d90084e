import { UserPlusIcon } from 'phosphor-react-native/src/icons/UserPlus'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Document, Recipient } from '@/api/types'
import { DiscardGuard } from '@/components/DiscardGuard'
import { DocumentLoader } from '@/components/DocumentLoader'
import { DocumentViewer } from '@/components/page-viewer/DocumentViewer'
import { getCenter } from '@/components/page-viewer/geometry'
import { GridButton } from '@/components/page-viewer/GridButton'
import { useDisplayedFile } from '@/components/page-viewer/useDisplayedFile'
import { usePageNavigation } from '@/components/page-viewer/usePageNavigation'
import { useRecipientAppearance } from '@/components/page-viewer/useRecipientAppearance'
import { ReturnNoteBanner } from '@/components/ReturnNoteBanner'
import type { ScreenProps } from '@/core/routeTypes'
import { EmptyState, Screen } from '@/ui'

import { AdjustPanel } from './components/AdjustPanel'
import { EditorOverlay } from './components/EditorOverlay'
import { EditorStatus } from './components/EditorStatus'
import { FieldToolbar } from './components/FieldToolbar'
import { SendAction } from './components/SendAction'
import { useFieldAutosave } from './useFieldAutosave'
import { useFieldEditor } from './useFieldEditor'

export function PlaceFieldsScreen({ navigation, route }: ScreenProps<'PlaceFields'>): ReactElement {
  const { t } = useTranslation('send')
  const { documentId } = route.params
  const header = { title: t('placeFields.title'), subtitle: t('step', { stepNumber: 3 }) }
  // A resumed draft has no Recipients screen below this one, and `popTo` then opens it.
  const openRecipients = (): void => navigation.popTo('Recipients', { documentId })

  return (
    <DocumentLoader {...header} documentId={documentId} requiredAction="edit">
      {(document) => {
        const [firstSigner, ...otherSigners] = document.recipients.filter(
          ({ role }) => role === 'signer',
        )
        return firstSigner ? (
          <FieldEditorScreen
            // The editor's own copy of the fields is only valid for this file and these signers.
            key={[document.sha256, firstSigner.id, ...otherSigners.map(({ id }) => id)].join()}
            {...header}
            document={document}
            signers={[firstSigner, ...otherSigners]}
            onBack={openRecipients}
          />
        ) : (
          <Screen {...header} onBack={openRecipients}>
            <EmptyState
              icon={UserPlusIcon}
              title={t('placeFields.noSignersTitle')}
              message={t('placeFields.noSignersMessage')}
              actionLabel={t('placeFields.editRecipients')}
              onAction={openRecipients}
            />
          </Screen>
        )
      }}
    </DocumentLoader>
  )
}

interface FieldEditorScreenProps {
  document: Document
  signers: [Recipient, ...Recipient[]]
  title: string
  subtitle: string
  onBack: () => void
}

function FieldEditorScreen({ document, signers, ...header }: FieldEditorScreenProps): ReactElement {
  const { t } = useTranslation('send')
  const getAppearance = useRecipientAppearance(document)
  const displayedFile = useDisplayedFile(document)
  const autosave = useFieldAutosave(document)
  const editor = useFieldEditor(document, signers, autosave.save)
  // Signatures usually go on the last page.
  const pageNavigation = usePageNavigation(
    document.pageCount,
    document.fields[0]?.page ?? document.pageCount,
  )
  const [isAdjusting, setIsAdjusting] = useState(false)
  const [isValidated, setIsValidated] = useState(false)

  const { pageNumber } = pageNavigation
  const pageSize = document.pages[pageNumber - 1]
  const { selectedField } = editor
  if (isAdjusting && !selectedField) setIsAdjusting(false)

  const goToPage = (nextPageNumber: number): void => {
    editor.selectField(null)
    pageNavigation.goToPage(nextPageNumber)
  }

  const footer =
    isAdjusting && selectedField && pageSize ? (
      <AdjustPanel
        field={selectedField}
        signerName={getAppearance(selectedField.recipientId).name}
        pageSize={pageSize}
        onBoundsChange={(bounds) => editor.setBounds(selectedField.key, bounds)}
        onDone={() => editor.selectField(null)}
      />
    ) : (
      <>
        <EditorStatus
          document={document}
          editor={editor}
          isValidated={isValidated}
          isSaveFailed={autosave.error !== null}
        />
        <FieldToolbar
          document={document}
          editor={editor}
          onAdjust={() => setIsAdjusting(true)}
          onAdd={() => {
            if (pageSize) editor.addSuggestedField({ pageNumber, pageSize })
            setIsAdjusting(true)
          }}
        />
        <SendAction
          document={document}
          editor={editor}
          autosave={autosave}
          onInvalid={() => setIsValidated(true)}
          onShowField={(field) => {
            goToPage(field.pageNumber)
            editor.selectField(field.key)
          }}
        />
      </>
    )

  return (
    <Screen
      {...header}
      headerRight={<GridButton pageNavigation={pageNavigation} />}
      isScrollable={false}
      contentClassName="gap-1 px-0"
      footer={footer}
    >
      {document.returnNote && (
        <View className="px-4">
          <ReturnNoteBanner returnNote={document.returnNote} />
        </View>
      )}
      <DocumentViewer
        document={document}
        displayedFile={displayedFile}
        pageNavigation={{ ...pageNavigation, goToPage }}
        focusPoint={isAdjusting && selectedField ? getCenter(selectedField.bounds) : undefined}
        isDoubleTapEnabled={false}
        renderOverlay={(page) => <EditorOverlay document={document} page={page} editor={editor} />}
      />
      <DiscardGuard
        isEnabled={autosave.error !== null}
        title={t('placeFields.discardTitle')}
        message={t('placeFields.discardMessage')}
      />
    </Screen>
  )
}
