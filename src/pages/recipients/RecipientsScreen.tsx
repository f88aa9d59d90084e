import { useNavigation } from '@react-navigation/native'
import { FileArrowUpIcon } from 'phosphor-react-native/src/icons/FileArrowUp'
import { UserPlusIcon } from 'phosphor-react-native/src/icons/UserPlus'
import { type ReactElement, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Document } from '@/api/types'
import { DiscardGuard } from '@/components/DiscardGuard'
import { DocumentLoader } from '@/components/DocumentLoader'
import { ReturnNoteBanner } from '@/components/ReturnNoteBanner'
import { useOfflineReason } from '@/components/useOfflineReason'
import type { ScreenProps } from '@/core/routeTypes'
import { Button, IconButton, Screen, Skeleton, SkeletonGroup, TextField } from '@/ui'

import { DeadlineCard } from './components/DeadlineCard'
import { RecipientList } from './components/RecipientList'
import { Suggestions } from './components/Suggestions'
import { type RecipientEditor, useRecipientEditor } from './useRecipientEditor'

export function RecipientsScreen({ route }: ScreenProps<'Recipients'>): ReactElement {
  const { t } = useTranslation('send')
  const header = { title: t('recipients.title'), subtitle: t('step', { stepNumber: 2 }) }
  return (
    <DocumentLoader
      {...header}
      documentId={route.params.documentId}
      requiredAction="edit"
      skeleton={
        <SkeletonGroup>
          <Skeleton className="h-13 rounded-2xl" />
          <Skeleton className="my-1 h-3 w-3/4" />
          <Skeleton className="h-16 rounded-3xl" />
          <Skeleton className="h-16 rounded-3xl" />
          <Skeleton className="h-14 rounded-2xl" />
        </SkeletonGroup>
      }
    >
      {(document) => <DraftRecipients {...header} document={document} />}
    </DocumentLoader>
  )
}

interface DraftRecipientsProps {
  document: Document
  title: string
  subtitle: string
}

/** The list is created outside the form, so that a keystroke there renders none of its rows. */
function DraftRecipients(props: DraftRecipientsProps): ReactElement {
  const editor = useRecipientEditor(props.document)
  return (
    <RecipientsForm {...props} editor={editor}>
      <RecipientList editor={editor} />
    </RecipientsForm>
  )
}

interface RecipientsFormProps extends DraftRecipientsProps {
  editor: RecipientEditor
  children: ReactNode
}

function RecipientsForm({
  document,
  editor,
  children,
  ...header
}: RecipientsFormProps): ReactElement {
  const { t } = useTranslation('send')
  const navigation = useNavigation()
  const offlineReason = useOfflineReason()
  const [input, setInput] = useState('')
  const [inputError, setInputError] = useState<string | null>(null)
  const [isContinuing, setIsContinuing] = useState(false)

  const hasInput = input.trim() !== ''
  const hasSigner = hasInput || editor.entries.some(({ role }) => role === 'signer')

  async function addContacts(text: string): Promise<boolean> {
    setInputError(null)
    const refusal = await editor.addContacts(text)
    setInputError(refusal)
    return refusal === null
  }

  /** Clears the input at once, so that the next contact can be typed; a refusal restores it. */
  async function addInput(): Promise<boolean> {
    setInput('')
    const isAdded = await addContacts(input)
    if (!isAdded) setInput((current) => current || input)
    return isAdded
  }

  async function continueToFields(): Promise<void> {
    setIsContinuing(true)
    const isSaved = await (hasInput ? addInput() : editor.waitUntilSaved())
    setIsContinuing(false)
    if (isSaved) navigation.navigate('PlaceFields', { documentId: document.id })
  }

  return (
    <Screen
      {...header}
      onBack={navigation.goBack}
      headerRight={
        <IconButton
          icon={FileArrowUpIcon}
          label={t('newDocument.replaceTitle')}
          onPress={() => navigation.navigate('NewDocument', { replaceDocumentId: document.id })}
        />
      }
      footer={
        <Button
          label={t('recipients.next')}
          disabledReason={offlineReason ?? (hasSigner ? null : t('recipients.signerRequired'))}
          isLoading={isContinuing}
          onPress={() => void continueToFields()}
        />
      }
    >
      {document.returnNote && <ReturnNoteBanner returnNote={document.returnNote} />}
      {children}
      <TextField
        label={t('recipients.contactLabel')}
        placeholder={t('recipients.contactPlaceholder')}
        isLabelHidden
        icon={UserPlusIcon}
        value={input}
        onChangeText={(text) => {
          setInput(text)
          setInputError(null)
        }}
        error={inputError}
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => hasInput && void addInput()}
        trailing={
          <Button
            variant="tonal"
            size="small"
            label={t('recipients.add')}
            onPress={() => void addInput()}
          />
        }
      />
      <Suggestions editor={editor} onAdd={(contact) => void addContacts(contact)} />
      <View className="mt-auto pt-2">
        <DeadlineCard document={document} />
      </View>
      <DiscardGuard
        isEnabled={hasInput}
        title={t('recipients.discardTitle')}
        message={t('recipients.discardMessage', { text: input.trim() })}
      />
    </Screen>
  )
}
