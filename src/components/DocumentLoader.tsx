import { useNavigation } from '@react-navigation/native'
import type { UseQueryResult } from '@tanstack/react-query'
import { FileDashedIcon } from 'phosphor-react-native/src/icons/FileDashed'
import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey'
import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useDocumentQuery } from '@/api/documents'
import type { Document } from '@/api/types'
import { hasErrorCode } from '@/core/errors'
import { openAboveTabs } from '@/core/openAboveTabs'
import type { RootNavigation } from '@/core/routeTypes'
import { EmptyState, Screen } from '@/ui'

import { PageSkeleton } from './page-viewer/PageSkeleton'
import { QueryErrorState } from './QueryErrorState'

export interface LoadedDocumentProps {
  document: Document
  query: UseQueryResult<Document>
}

interface DocumentLoaderProps {
  documentId: string
  /** The action that the server must allow for the screen to show, if any. */
  requiredAction?: 'read' | 'edit'
  /** The header and the footer while there is no document to show. */
  title: string
  subtitle?: string
  footer?: ReactNode
  skeleton?: ReactNode
  children: (document: Document, query: UseQueryResult<Document>) => ReactElement
}

/** Shows the loading, error, not-found and refusal states of a screen that is about one document. */
export function DocumentLoader({
  documentId,
  requiredAction,
  skeleton = <PageSkeleton />,
  children,
  ...screenProps
}: DocumentLoaderProps): ReactElement {
  const { t } = useTranslation(['viewer', 'document'])
  const navigation = useNavigation<RootNavigation>()
  const query = useDocumentQuery(documentId)
  // This takes precedence over a cached copy: the user has lost access to it.
  const isNotFound = hasErrorCode(query.error, 'not_found', 'account_access_denied')
  const document = isNotFound ? undefined : query.data

  const availability = requiredAction && document?.allowedActions[requiredAction]
  if (document && (!requiredAction || availability?.isAllowed)) return children(document, query)

  const renderContent = (): ReactNode => {
    if (isNotFound) {
      return (
        <EmptyState
          icon={FileDashedIcon}
          tone="neutral"
          title={t('document:unavailableTitle')}
          message={t('document:unavailableMessage')}
          actionLabel={t('document:backToDocuments')}
          onAction={navigation.popToTop}
        />
      )
    }
    if (document) {
      const isSent = requiredAction === 'edit' && !availability
      return (
        <EmptyState
          icon={isSent ? PaperPlaneTiltIcon : LockKeyIcon}
          title={t(isSent ? 'notEditable' : 'unavailable')}
          message={isSent ? t('notEditableMessage') : (availability?.reason ?? undefined)}
          actionLabel={t('viewDocument')}
          onAction={() => openAboveTabs(navigation, 'DocumentDetail', { documentId })}
        />
      )
    }
    return query.error ? <QueryErrorState query={query} /> : skeleton
  }

  return (
    <Screen {...screenProps} onBack={navigation.goBack}>
      {renderContent()}
    </Screen>
  )
}
