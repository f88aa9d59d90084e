import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { DocumentLoader } from '@/components/DocumentLoader'
import type { ScreenProps } from '@/core/routeTypes'

import { SigningReview } from './components/SigningReview'
import { useConfirmIcon } from './useConfirmIcon'

export function SignScreen({ navigation, route }: ScreenProps<'Sign'>): ReactElement {
  const { t } = useTranslation('sign')
  const confirmIcon = useConfirmIcon()
  return (
    <DocumentLoader documentId={route.params.documentId} requiredAction="read" title={t('title')}>
      {(document) => (
        <SigningReview
          key={document.id}
          document={document}
          title={t('title')}
          consent={t('consent')}
          acceptLabel={t('confirm')}
          acceptIcon={confirmIcon}
          onAccept={(reviewed) =>
            navigation.navigate('ConfirmSignature', { documents: [reviewed] })
          }
          onBack={navigation.goBack}
        />
      )}
    </DocumentLoader>
  )
}
