import { useNavigation } from '@react-navigation/native'
import { CertificateIcon } from 'phosphor-react-native/src/icons/Certificate'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { DocumentLoader, type LoadedDocumentProps } from '@/components/DocumentLoader'
import { StaleBanner } from '@/components/StaleBanner'
import { useOfflineReason } from '@/components/useOfflineReason'
import type { ScreenProps } from '@/core/routeTypes'
import { Button, Card, Screen, Text, useRefreshControl } from '@/ui'

import { AuditEventRow } from './components/AuditEventRow'
import { DocumentSkeleton } from './components/DocumentSkeleton'
import { DownloadProgress } from './components/DownloadProgress'
import { useEvidenceExport } from './useEvidenceExport'

export function AuditTrailScreen({ route }: ScreenProps<'AuditTrail'>): ReactElement {
  const { t } = useTranslation('document')
  return (
    <DocumentLoader
      documentId={route.params.documentId}
      title={t('audit.title')}
      skeleton={<DocumentSkeleton />}
    >
      {(document, query) => <AuditTrail document={document} query={query} />}
    </DocumentLoader>
  )
}

function AuditTrail({ document, query }: LoadedDocumentProps): ReactElement {
  const { t } = useTranslation('document')
  const navigation = useNavigation()
  const refreshControl = useRefreshControl(query.refetch)
  const offlineReason = useOfflineReason()
  const evidence = useEvidenceExport(document)
  const { auditEvents, allowedActions } = document
  const availability = allowedActions.downloadAuditCertificate

  const downloadButton = availability && (
    <Button
      icon={CertificateIcon}
      label={t('actions.downloadAuditCertificate')}
      disabledReason={
        offlineReason && !evidence.isCached('audit') ? offlineReason : availability.reason
      }
      onPress={() => void evidence.exportFile('audit', 'save')}
    />
  )

  return (
    <Screen
      title={t('audit.title')}
      subtitle={document.title}
      onBack={navigation.goBack}
      refreshControl={refreshControl}
      footer={
        evidence.progress === null ? downloadButton : <DownloadProgress evidence={evidence} />
      }
    >
      <StaleBanner query={query} />
      <Card>
        {auditEvents.map((event, index) => (
          <AuditEventRow key={event.id} event={event} isLast={index === auditEvents.length - 1} />
        ))}
      </Card>
      <Card className="gap-1">
        <Text variant="label">{t('audit.fingerprint')}</Text>
        <Text selectable variant="caption" color="muted">
          {document.sha256}
        </Text>
      </Card>
      {availability && (
        <Text variant="caption" color="muted" className="px-4 text-center">
          {t('audit.certificateNote')}
        </Text>
      )}
    </Screen>
  )
}
