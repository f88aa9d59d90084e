import { useNavigation } from '@react-navigation/native'
import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey'
import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useDocumentQuery } from '@/api/documents'
import type { Document } from '@/api/types'
import { openAboveTabs } from '@/core/openAboveTabs'
import { EmptyState, Screen } from '@/ui'

import { PageSkeleton } from './page-viewer/PageSkeleton'
import { QueryErrorState } from './QueryErrorState'

interface DocumentLoaderProps {
  documentId: string
  /** The action that the server must allow for the screen to show. */
  requiredAction: 'read' | 'edit'
  /** The header and the footer while there is no document to show. */
  title: string
  subtitle?: string
  footer?: ReactNode
  skeleton?: ReactNode
  children: (document: Document) => ReactElement
}

/** Shows the loading, error and refusal states of a screen that is about one document. */
export function DocumentLoader({
  documentId,
  requiredAction,
  skeleton = <PageSkeleton />,
  children,
  ...screenProps
}: DocumentLoaderProps): ReactElement {
  const { t } = useTranslation('viewer')
  const navigation = useNavigation()
  const query = useDocumentQuery(documentId)
  const document = query.data

  const availability = document?.allowedActions[requiredAction]
  if (document && availability?.isAllowed) return children(document)

  const renderContent = (): ReactNode => {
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
