import { useNavigation } from '@react-navigation/native'
import { CheckIcon } from 'phosphor-react-native/src/icons/Check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import { listDocuments, useDocumentListQuery } from '@/api/documents'
import type { Document } from '@/api/types'
import { DocumentLoader } from '@/components/DocumentLoader'
import { formatSerial, useFormatters } from '@/core/formatting'
import type { RootNavigation, ScreenProps } from '@/core/routeTypes'
import { Button, Card, Divider, DocumentIllustration, Screen, StepProgress, Text } from '@/ui'

import { NextStepRow } from './components/NextStepRow'

const MAX_ILLUSTRATION_SIZE = 208
const ILLUSTRATION_HEIGHT_RATIO = 0.24

export function SignedScreen({ route }: ScreenProps<'Signed'>): ReactElement {
  const { t } = useTranslation('sign')
  return (
    <DocumentLoader
      documentId={route.params.documentId}
      requiredAction="read"
      title={t('success.title')}
    >
      {(document) => <SigningReceipt document={document} />}
    </DocumentLoader>
  )
}

function SigningReceipt({ document }: { document: Document }): ReactElement {
  const { t } = useTranslation('sign')
  const navigation = useNavigation<RootNavigation>()
  const { formatDateTime } = useFormatters()
  const { height } = useWindowDimensions()
  const ownStep = document.recipients.filter(({ isMe, state }) => isMe && state === 'signed').at(-1)

  // The cached list still holds this document until its refetch has finished.
  const listQuery = useDocumentListQuery({ filter: 'need_action' })
  const listedDocuments = listDocuments(listQuery)
  const otherDocuments = listedDocuments.filter(({ id }) => id !== document.id)
  const remainingCount =
    (listQuery.data?.pages[0]?.filterCounts.needAction ?? 0) -
    (listedDocuments.length - otherDocuments.length)
  const [nextDocument] = otherDocuments

  return (
    <Screen
      footerVariant="plain"
      contentClassName="justify-center gap-5 pt-6"
      footer={
        <>
          {nextDocument ? (
            <Button
              label={t('success.nextDocument', { remainingCount })}
              onPress={() =>
                navigation.replace(
                  nextDocument.displayStatus === 'your_turn_to_sign' ? 'Sign' : 'DocumentDetail',
                  { documentId: nextDocument.id },
                )
              }
            />
          ) : (
            <Button
              label={t('success.viewDocument')}
              onPress={() => navigation.replace('DocumentDetail', { documentId: document.id })}
            />
          )}
          <Button variant="secondary" label={t('success.done')} onPress={navigation.popToTop} />
        </>
      }
    >
      <View className="items-center gap-1">
        <DocumentIllustration
          badgeIcon={CheckIcon}
          tone="success"
          size={Math.min(MAX_ILLUSTRATION_SIZE, height * ILLUSTRATION_HEIGHT_RATIO)}
          className="mb-3"
        />
        <Text variant="title" aria-live="polite" className="text-center">
          {t('success.title')}
        </Text>
        <Text variant="bodyLarge" color="muted" numberOfLines={3} className="text-center">
          {document.title}
        </Text>
      </View>
      <Card className="gap-2 pb-2">
        {ownStep?.actedAt ? (
          <Fact label={t('success.signedAt')} value={formatDateTime(ownStep.actedAt)} />
        ) : null}
        {ownStep?.certificateSerial ? (
          <Fact label={t('success.certificate')} value={formatSerial(ownStep.certificateSerial)} />
        ) : null}
        <View className="flex-row items-center justify-between gap-3 pb-1">
          <Text color="muted">{t('success.progress')}</Text>
          <StepProgress
            completedCount={document.completedStepCount}
            totalCount={document.totalStepCount}
          />
        </View>
        <Divider />
        <NextStepRow document={document} />
      </Card>
    </Screen>
  )
}

function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-3 pb-1">
      <Text color="muted">{label}</Text>
      <Text variant="label">{value}</Text>
    </View>
  )
}
