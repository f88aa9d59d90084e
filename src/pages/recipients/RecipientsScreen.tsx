import { useNavigation } from '@react-navigation/native'
import { FileArrowUpIcon } from 'phosphor-react-native/src/icons/FileArrowUp'
import { ListNumbersIcon } from 'phosphor-react-native/src/icons/ListNumbers'
import { UserPlusIcon } from 'phosphor-react-native/src/icons/UserPlus'
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Document } from '@/api/types'
import { DiscardGuard } from '@/components/DiscardGuard'
import { DocumentLoader } from '@/components/DocumentLoader'
import { ReturnNoteBanner } from '@/components/ReturnNoteBanner'
import { useOfflineReason } from '@/components/useOfflineReason'
import type { ScreenProps } from '@/core/routeTypes'
import {
  Button,
  Card,
  IconButton,
  IconTile,
  Screen,
  SegmentedControl,
  Skeleton,
  SkeletonGroup,
  Text,
  TextField,
} from '@/ui'

import { DeadlineCard } from './components/DeadlineCard'
import { RecipientRow, useRecipientRowHeight } from './components/RecipientRow'
import { RecipientSheet } from './components/RecipientSheet'
import { SortableList } from './components/SortableList'
import { Suggestions } from './components/Suggestions'
import { useRecipientEditor } from './useRecipientEditor'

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
      {(document) => <RecipientsForm {...header} document={document} />}
    </DocumentLoader>
  )
}

interface RecipientsFormProps {
  document: Document
  title: string
  subtitle: string
}

function RecipientsForm({ document, ...header }: RecipientsFormProps): ReactElement {
  const { t } = useTranslation('send')
  const navigation = useNavigation()
  const offlineReason = useOfflineReason()
  const editor = useRecipientEditor(document)
  const rowHeight = useRecipientRowHeight()
  const [input, setInput] = useState('')
  const [inputError, setInputError] = useState<string | null>(null)
  const [openContact, setOpenContact] = useState<string | null>(null)
  const [isContinuing, setIsContinuing] = useState(false)

  const hasInput = input.trim() !== ''
  const hasSigner = hasInput || editor.entries.some(({ role }) => role === 'signer')
  const openEntry = editor.entries.find(({ contact }) => contact === openContact)

  async function addContact(contact: string): Promise<boolean> {
    setInputError(null)
    const refusal = await editor.addContact(contact)
    setInputError(refusal)
    return refusal === null
  }

  /** Clears the input at once, so that the next contact can be typed; a refusal restores it. */
  async function addInput(): Promise<boolean> {
    setInput('')
    const isAdded = await addContact(input)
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
      <SegmentedControl
        label={t('recipients.sequenceLabel')}
        options={[
          { value: 'serial', label: t('recipients.sequences.serial'), icon: ListNumbersIcon },
          { value: 'parallel', label: t('recipients.sequences.parallel'), icon: UsersThreeIcon },
        ]}
        value={editor.sequence}
        onChange={editor.setSequence}
      />
      <Text color="muted" className="px-1">
        {t(`recipients.sequenceHints.${editor.sequence}`)}
        {editor.sequence === 'serial' &&
          editor.entries.length > 1 &&
          ` ${t('recipients.dragHint')}`}
      </Text>
      {editor.entries.length === 0 ? (
        <Card className="flex-row items-center gap-3">
          <IconTile icon={UsersThreeIcon} />
          <View className="flex-1 gap-0.5">
            <Text variant="label">{t('recipients.emptyTitle')}</Text>
            <Text variant="caption" color="muted">
              {t('recipients.emptyMessage')}
            </Text>
          </View>
        </Card>
      ) : (
        <SortableList
          items={editor.entries}
          rowHeight={rowHeight}
          getKey={(entry) => entry.contact}
          onMove={editor.moveEntry}
          renderRow={(entry, index, dragGesture) => (
            <RecipientRow
              entry={entry}
              order={editor.sequence === 'serial' ? { position: index + 1, dragGesture } : null}
              onOpenOptions={() => setOpenContact(entry.contact)}
            />
          )}
        />
      )}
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
      <Suggestions editor={editor} onAdd={(contact) => void addContact(contact)} />
      <View className="mt-auto pt-2">
        <DeadlineCard document={document} />
      </View>
      {openEntry && (
        <RecipientSheet entry={openEntry} editor={editor} onClose={() => setOpenContact(null)} />
      )}
      <DiscardGuard
        isEnabled={hasInput}
        title={t('recipients.discardTitle')}
        message={t('recipients.discardMessage', { text: input.trim() })}
      />
    </Screen>
  )
}
