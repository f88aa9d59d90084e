import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit'
import { SealWarningIcon } from 'phosphor-react-native/src/icons/SealWarning'
import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useDiscardBaseFile } from '@/api/documentFile'
import { CodeEntry } from '@/components/code-entry'
import { openAboveTabs } from '@/core/openAboveTabs'
import type { ScreenProps } from '@/core/routeTypes'
import { EmptyState, ProgressBar, Screen, Text } from '@/ui'

import { BulkResults } from './components/BulkResults'
import { CredentialStep } from './components/CredentialStep'
import { DocumentChanged } from './components/DocumentChanged'
import { useSigningSession } from './useSigningSession'

/** The two factors of a signature, for one document or several: biometrics or the PIN, then a code. */
export function ConfirmSignatureScreen({
  navigation,
  route,
}: ScreenProps<'ConfirmSignature'>): ReactElement {
  const { t } = useTranslation('sign')
  const { documents } = route.params
  const session = useSigningSession(documents)
  const discardBaseFile = useDiscardBaseFile()
  const { step, attemptedCount } = session
  const onlyDocument = documents.length === 1 ? documents[0] : undefined
  const signedDocumentId = step.name === 'results' ? onlyDocument?.id : undefined

  useEffect(() => {
    if (signedDocumentId) openAboveTabs(navigation, 'Signed', { documentId: signedDocumentId })
  }, [navigation, signedDocumentId])

  const header = { title: t('confirmation.title'), onBack: navigation.goBack }
  const subject =
    onlyDocument?.title ?? t('confirmation.documentCount', { count: documents.length })

  switch (step.name) {
    case 'credential':
      return (
        <Screen {...header} subtitle={t('confirmation.step', { stepNumber: 1 })}>
          <CredentialStep subject={subject} onSubmit={session.submitCredential} />
        </Screen>
      )
    case 'code':
      return (
        <Screen
          {...header}
          subtitle={t('confirmation.step', { stepNumber: 2 })}
          footer={
            !onlyDocument &&
            attemptedCount !== null && (
              <BulkProgress attemptedCount={attemptedCount} documentCount={documents.length} />
            )
          }
        >
          <CodeEntry
            delivery={step.challenge}
            onSubmit={session.submitCode}
            onResend={() => session.resendCode(step.challenge.id)}
          />
        </Screen>
      )
    case 'certificate':
      return (
        <Screen {...header}>
          <EmptyState
            icon={SealWarningIcon}
            tone="warning"
            title={t('renewal.title')}
            message={step.refusal.message}
            actionLabel={t('renewal.action')}
            onAction={() => navigation.replace('IdentityCapture')}
          />
        </Screen>
      )
    case 'changed':
      return (
        <Screen {...header}>
          <DocumentChanged
            onDownloadAgain={() => {
              documents.forEach(discardBaseFile)
              navigation.goBack()
            }}
          />
        </Screen>
      )
    case 'unavailable':
      return (
        <Screen {...header}>
          <EmptyState
            icon={ProhibitIcon}
            tone="warning"
            title={t('confirmation.notSigned')}
            message={step.message}
            actionLabel={t('success.viewDocument')}
            onAction={() =>
              openAboveTabs(navigation, 'DocumentDetail', { documentId: step.documentId })
            }
          />
        </Screen>
      )
    case 'results':
      return onlyDocument ? (
        <Screen />
      ) : (
        <BulkResults documents={documents} failures={step.failures} onRetry={session.restart} />
      )
  }
}

interface BulkProgressProps {
  attemptedCount: number
  documentCount: number
}

function BulkProgress({ attemptedCount, documentCount }: BulkProgressProps): ReactElement {
  const { t } = useTranslation('sign')
  const label = t('confirmation.progress', { position: attemptedCount + 1, documentCount })
  return (
    <View className="gap-2 py-2">
      <Text variant="label">{label}</Text>
      <ProgressBar fraction={attemptedCount / documentCount} label={label} />
    </View>
  )
}
