import { FileDashedIcon } from 'phosphor-react-native/src/icons/FileDashed'
import { FilePdfIcon } from 'phosphor-react-native/src/icons/FilePdf'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useOfflineReason } from '@/components/useOfflineReason'
import { hasErrorCode, isFileRefusal, useErrorMessage } from '@/core/errors'
import type { ScreenProps } from '@/core/routeTypes'
import { getRecipientColor } from '@/theme'
import {
  Button,
  Card,
  EmptyState,
  ErrorState,
  ListRowSkeleton,
  Screen,
  SkeletonGroup,
  Text,
  TransferProgress,
} from '@/ui'

import { FileCard } from './components/FileCard'
import { SignatureCard } from './components/SignatureCard'
import { VerdictCard } from './components/VerdictCard'
import { VerifyIntro } from './components/VerifyIntro'
import { useVerification } from './useVerification'

export function VerifyScreen(): ReactElement {
  return <Verify />
}

/** Verify for a user who is signed out, in a stack instead of a tab. */
export function PublicVerifyScreen({ navigation }: ScreenProps<'PublicVerify'>): ReactElement {
  return <Verify onBack={navigation.goBack} />
}

function Verify({ onBack }: { onBack?: () => void }): ReactElement {
  const { t } = useTranslation('verify')
  const getErrorMessage = useErrorMessage()
  const offlineReason = useOfflineReason()
  const { file, progress, verification, error, chooseFile, retry, cancel } = useVerification()
  const isFileRefused = isFileRefusal(error)
  const handleChoose = (): void => void chooseFile()

  return (
    <Screen
      {...(onBack ? { title: t('title'), onBack } : { largeTitle: t('title'), isTabScreen: true })}
      footerVariant="plain"
      footer={
        !file && (
          <>
            <Button
              icon={FilePdfIcon}
              label={t('choose')}
              disabledReason={offlineReason}
              onPress={handleChoose}
            />
            <Text variant="caption" color="muted" className="text-center">
              {t('intro.privacy')}
            </Text>
          </>
        )
      }
    >
      {verification && <VerdictCard verification={verification} />}
      {file ? (
        <FileCard name={file.name} onChange={progress === null ? handleChoose : undefined} />
      ) : (
        <VerifyIntro />
      )}
      {progress !== null && (
        <>
          <Card>
            <TransferProgress
              label={t(progress < 1 ? 'uploading' : 'checking')}
              fraction={progress}
              onCancel={cancel}
            />
          </Card>
          <SkeletonGroup>
            <Card className="py-2">
              <ListRowSkeleton />
              <ListRowSkeleton />
            </Card>
          </SkeletonGroup>
        </>
      )}
      {isFileRefused && (
        <EmptyState
          icon={FileDashedIcon}
          tone="danger"
          title={t('failedTitle')}
          message={error.message}
          actionLabel={t('choose')}
          onAction={handleChoose}
        />
      )}
      {error && !isFileRefused && (
        <ErrorState
          title={t('failedTitle')}
          message={getErrorMessage(error)}
          isOffline={hasErrorCode(error, 'needs_connection')}
          onRetry={retry}
        />
      )}
      {verification?.signatures.map((signature, index) => (
        <SignatureCard
          key={index}
          signature={signature}
          color={getRecipientColor(index)}
          isInitiallyExpanded={index === 0}
        />
      ))}
    </Screen>
  )
}
