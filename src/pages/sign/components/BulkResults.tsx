import { useIsFocused, useNavigation } from '@react-navigation/native'
import { CheckIcon } from 'phosphor-react-native/src/icons/Check'
import { ExclamationMarkIcon } from 'phosphor-react-native/src/icons/ExclamationMark'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { BaseFileReference } from '@/api/documentFile'
import { ApiError, useErrorMessage } from '@/core/errors'
import type { RootNavigation } from '@/core/routeTypes'
import { Button, DocumentIllustration, Screen, Text, useBackHandler } from '@/ui'

import type { SigningFailures } from '../useSigningSession'
import { DocumentOutcomeList } from './DocumentOutcomeList'

const HTTP_SERVER_ERROR = 500

function isRetryable(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.status === null || error.status >= HTTP_SERVER_ERROR || error.code === 'code_expired')
  )
}

interface BulkResultsProps {
  documents: BaseFileReference[]
  failures: SigningFailures
  onRetry: () => void
}

export function BulkResults({ documents, failures, onRetry }: BulkResultsProps): ReactElement {
  const { t } = useTranslation('sign')
  const navigation = useNavigation<RootNavigation>()
  const getErrorMessage = useErrorMessage()
  const errors = Object.values(failures)
  const isComplete = errors.length === 0
  const canRetry = !isComplete && errors.every(isRetryable)
  const documentCount = documents.length
  useBackHandler(navigation.popToTop, useIsFocused())

  return (
    <Screen
      footerVariant="plain"
      contentClassName="gap-5"
      footer={
        <>
          {canRetry && <Button label={t('bulk.retry')} onPress={onRetry} />}
          <Button
            variant={canRetry ? 'secondary' : 'primary'}
            label={t('success.done')}
            onPress={navigation.popToTop}
          />
        </>
      }
    >
      <View className="items-center gap-4 pt-10">
        <DocumentIllustration
          badgeIcon={isComplete ? CheckIcon : ExclamationMarkIcon}
          tone={isComplete ? 'success' : 'warning'}
          size={160}
        />
        <Text variant="heading" aria-live="polite" className="text-center">
          {isComplete
            ? t('bulk.allSigned', { documentCount })
            : t('bulk.resultHeading', {
                signedCount: documentCount - errors.length,
                documentCount,
              })}
        </Text>
      </View>
      <DocumentOutcomeList
        outcomes={documents.map(({ id, title }) =>
          id in failures
            ? { id, title, state: 'failed', reason: getErrorMessage(failures[id]) }
            : { id, title, state: 'signed' },
        )}
        onSelect={(documentId) => navigation.navigate('DocumentDetail', { documentId })}
      />
    </Screen>
  )
}
