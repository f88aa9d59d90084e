import { useNavigation } from '@react-navigation/native'
import { PenNibIcon } from 'phosphor-react-native/src/icons/PenNib'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { DocumentLoader, type LoadedDocumentProps } from '@/components/DocumentLoader'
import { DocumentViewer } from '@/components/page-viewer/DocumentViewer'
import { FieldsOverlay } from '@/components/page-viewer/FieldsOverlay'
import { GridButton } from '@/components/page-viewer/GridButton'
import { useDisplayedFile } from '@/components/page-viewer/useDisplayedFile'
import { usePageNavigation } from '@/components/page-viewer/usePageNavigation'
import { StaleBanner } from '@/components/StaleBanner'
import { useOfflineReason } from '@/components/useOfflineReason'
import type { RootNavigation, ScreenProps } from '@/core/routeTypes'
import { Button, Screen } from '@/ui'

export function ReadScreen({ route }: ScreenProps<'Read'>): ReactElement {
  const { t } = useTranslation('document')
  const { documentId, pageNumber } = route.params
  return (
    <DocumentLoader documentId={documentId} requiredAction="read" title={t('title')}>
      {(document, query) => (
        <Reader document={document} query={query} initialPageNumber={pageNumber} />
      )}
    </DocumentLoader>
  )
}

interface ReaderProps extends LoadedDocumentProps {
  initialPageNumber?: number
}

function Reader({ document, query, initialPageNumber }: ReaderProps): ReactElement {
  const { t } = useTranslation('document')
  const navigation = useNavigation<RootNavigation>()
  const offlineReason = useOfflineReason()
  const displayedFile = useDisplayedFile(document)
  const pageNavigation = usePageNavigation(document.pageCount, initialPageNumber)

  return (
    <Screen
      title={document.title}
      subtitle={document.isSender ? t('fromYou') : t('from', { name: document.senderName })}
      onBack={navigation.goBack}
      headerRight={<GridButton pageNavigation={pageNavigation} />}
      isScrollable={false}
      contentClassName="gap-1 px-0"
      footer={
        document.allowedActions.sign?.isAllowed && (
          <Button
            icon={PenNibIcon}
            label={t('actions.sign')}
            disabledReason={offlineReason}
            onPress={() => navigation.replace('Sign', { documentId: document.id })}
          />
        )
      }
    >
      {offlineReason ? (
        <View className="px-4">
          <StaleBanner query={query} />
        </View>
      ) : null}
      <DocumentViewer
        document={document}
        displayedFile={displayedFile}
        pageNavigation={pageNavigation}
        renderOverlay={(page) => <FieldsOverlay document={document} page={page} />}
      />
    </Screen>
  )
}
