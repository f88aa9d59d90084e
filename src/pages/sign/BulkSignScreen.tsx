import { useIsFocused } from '@react-navigation/native'
import { StackIcon } from 'phosphor-react-native/src/icons/Stack'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { BaseFileReference } from '@/api/documentFile'
import { DocumentLoader } from '@/components/DocumentLoader'
import { StepHeading } from '@/components/StepHeading'
import { useOfflineReason } from '@/components/useOfflineReason'
import type { ScreenProps } from '@/core/routeTypes'
import { Button, Screen, Text, useBackHandler } from '@/ui'

import { DocumentOutcomeList } from './components/DocumentOutcomeList'
import { SigningReview } from './components/SigningReview'
import { useConfirmIcon } from './useConfirmIcon'

/** What the user decided about a document. `reviewed` is null when they skipped it. */
interface Decision {
  title?: string
  reviewed: BaseFileReference | null
}

/** Shows each document in turn, and then the list of those that one PIN and one code will sign. */
export function BulkSignScreen({ navigation, route }: ScreenProps<'BulkSign'>): ReactElement {
  const { t } = useTranslation('sign')
  const offlineReason = useOfflineReason()
  const confirmIcon = useConfirmIcon()
  const { documentIds } = route.params
  const [index, setIndex] = useState(0)
  const [decisions, setDecisions] = useState<Record<string, Decision>>({})
  const documentId = documentIds[index]

  const goBack = (): void => (index > 0 ? setIndex(index - 1) : navigation.goBack())
  useBackHandler(goBack, useIsFocused())

  if (documentId !== undefined) {
    const decide = (decision: Decision): void => {
      const nextDecisions = { ...decisions, [documentId]: decision }
      const undecidedIndex = documentIds.findIndex((id) => !nextDecisions[id])
      setDecisions(nextDecisions)
      setIndex(undecidedIndex < 0 ? documentIds.length : undecidedIndex)
    }
    const renderSkipButton = (title?: string): ReactElement => (
      <Button
        variant="text"
        size="small"
        label={t('bulk.skip')}
        onPress={() => decide({ title, reviewed: null })}
      />
    )
    const title = t('bulk.documentPosition', {
      position: index + 1,
      documentCount: documentIds.length,
    })
    return (
      <DocumentLoader
        key={documentId}
        documentId={documentId}
        requiredAction="read"
        title={title}
        footer={renderSkipButton()}
      >
        {(document) => (
          <SigningReview
            document={document}
            title={title}
            acceptLabel={t('bulk.include')}
            secondaryAction={renderSkipButton(document.title)}
            onAccept={(reviewed) => decide({ title: document.title, reviewed })}
            onBack={goBack}
          />
        )}
      </DocumentLoader>
    )
  }

  const documents = documentIds.flatMap((id) => decisions[id]?.reviewed ?? [])
  const emptyReason = documents.length === 0 ? t('bulk.chooseOne') : null

  return (
    <Screen
      title={t('bulk.reviewTitle')}
      onBack={goBack}
      contentClassName="gap-5"
      footer={
        <>
          {!emptyReason && (
            <Text variant="caption" color="muted">
              {t('bulk.consent')}
            </Text>
          )}
          <Button
            icon={confirmIcon}
            label={t('confirm')}
            disabledReason={offlineReason ?? emptyReason}
            onPress={() => navigation.navigate('ConfirmSignature', { documents })}
          />
        </>
      }
    >
      <StepHeading
        icon={StackIcon}
        title={
          emptyReason ? t('bulk.reviewEmpty') : t('bulk.reviewHeading', { count: documents.length })
        }
        description={emptyReason ? undefined : t('bulk.reviewMessage')}
      />
      <DocumentOutcomeList
        outcomes={documentIds.map((id, documentIndex) => ({
          id,
          title: decisions[id]?.title ?? t('bulk.untitled', { position: documentIndex + 1 }),
          state: decisions[id]?.reviewed ? 'included' : 'skipped',
        }))}
        onSelect={(id) => setIndex(documentIds.indexOf(id))}
      />
    </Screen>
  )
}
