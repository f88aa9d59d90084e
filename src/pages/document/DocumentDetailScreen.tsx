import { useNavigation } from '@react-navigation/native'
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { findCertificateRefusal } from '@/components/CertificateAction'
import { DocumentLoader, type LoadedDocumentProps } from '@/components/DocumentLoader'
import { IdentityBanner } from '@/components/IdentityBanner'
import { StaleBanner } from '@/components/StaleBanner'
import type { ScreenProps } from '@/core/routeTypes'
import { IconButton, Screen, useRefreshControl } from '@/ui'

import { layOutActions } from './actionLayout'
import { ActionFooter } from './components/ActionFooter'
import { ActionMenuSheet } from './components/ActionMenuSheet'
import { AuditPreviewCard } from './components/AuditPreviewCard'
import { ChangeDeadlineSheet } from './components/ChangeDeadlineSheet'
import { DecisionSheets } from './components/DecisionSheets'
import { DocumentSkeleton } from './components/DocumentSkeleton'
import { DownloadProgress } from './components/DownloadProgress'
import { DraftSheets } from './components/DraftSheets'
import { MoveSheet } from './components/MoveSheet'
import { OutcomeBanner } from './components/OutcomeBanner'
import { SummaryCard } from './components/SummaryCard'
import { TimelineCard } from './components/TimelineCard'
import { useDocumentActions } from './useDocumentActions'

export function DocumentDetailScreen({ route }: ScreenProps<'DocumentDetail'>): ReactElement {
  const { t } = useTranslation('document')
  return (
    <DocumentLoader
      documentId={route.params.documentId}
      title={t('title')}
      skeleton={<DocumentSkeleton />}
    >
      {(document, query) => <DocumentDetail key={document.id} document={document} query={query} />}
    </DocumentLoader>
  )
}

function DocumentDetail({ document, query }: LoadedDocumentProps): ReactElement {
  const { t } = useTranslation('document')
  const navigation = useNavigation()
  const refreshControl = useRefreshControl(query.refetch)
  const actions = useDocumentActions(document)
  const { primary, secondary, menu } = layOutActions(document)
  const isBlockedByIdentity = Object.values(document.allowedActions).some(findCertificateRefusal)

  return (
    <Screen
      title={t('title')}
      onBack={navigation.goBack}
      refreshControl={refreshControl}
      headerRight={
        menu.length > 0 && (
          <IconButton
            icon={DotsThreeIcon}
            label={t('moreActions')}
            onPress={() => actions.setOpenSheet('menu')}
          />
        )
      }
      footer={
        actions.evidence.progress === null ? (
          primary && <ActionFooter primary={primary} secondary={secondary} actions={actions} />
        ) : (
          <DownloadProgress evidence={actions.evidence} />
        )
      }
    >
      <StaleBanner query={query} />
      {isBlockedByIdentity && <IdentityBanner />}
      <OutcomeBanner document={document} />
      <SummaryCard document={document} />
      <TimelineCard document={document} />
      {document.auditEvents.length > 0 && <AuditPreviewCard document={document} />}

      <ActionMenuSheet menu={menu} actions={actions} />
      <DecisionSheets document={document} actions={actions} />
      <DraftSheets document={document} actions={actions} />
      <ChangeDeadlineSheet
        document={document}
        isOpen={actions.openSheet === 'changeDeadline'}
        onClose={() => actions.setOpenSheet(null)}
      />
      <MoveSheet
        document={document}
        isOpen={actions.openSheet === 'move'}
        onClose={() => actions.setOpenSheet(null)}
      />
    </Screen>
  )
}
