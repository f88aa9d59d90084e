import { useNavigation } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import { SignatureIcon } from 'phosphor-react-native/src/icons/Signature'
import { type ReactElement, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { BaseFileReference } from '@/api/documentFile'
import { useMeQuery } from '@/api/me'
import type { Document } from '@/api/types'
import { CertificateAction, findCertificateRefusal } from '@/components/CertificateAction'
import { DocumentViewer } from '@/components/page-viewer/DocumentViewer'
import { FieldsOverlay } from '@/components/page-viewer/FieldsOverlay'
import { getBounds, getCenter } from '@/components/page-viewer/geometry'
import { GridButton } from '@/components/page-viewer/GridButton'
import { useDisplayedFile } from '@/components/page-viewer/useDisplayedFile'
import { usePageNavigation } from '@/components/page-viewer/usePageNavigation'
import { useRecipientAppearance } from '@/components/page-viewer/useRecipientAppearance'
import { useOfflineReason } from '@/components/useOfflineReason'
import { useAdapters } from '@/dependencies'
import { Button, type IconComponent, Screen, Text } from '@/ui'

import { findOwnFields } from '../ownFields'
import { DocumentChanged } from './DocumentChanged'
import { FieldPreview } from './FieldPreview'
import { FieldStepper } from './FieldStepper'

interface SigningReviewProps {
  document: Document
  title: string
  /** Shown above the button that accepts the document. */
  consent?: string
  acceptLabel: string
  acceptIcon?: IconComponent
  /** Shown below that button, in every state. */
  secondaryAction?: ReactNode
  /** Receives the hash of the displayed file, once it has matched the document's. */
  onAccept: (reviewed: BaseFileReference) => void
  onBack: () => void
}

/** Shows a document with the user's signature in its fields, and hashes it when they accept. */
export function SigningReview({
  document,
  title,
  consent,
  acceptLabel,
  acceptIcon,
  secondaryAction,
  onAccept,
  onBack,
}: SigningReviewProps): ReactElement {
  const { t } = useTranslation('sign')
  const navigation = useNavigation()
  const { files, haptics } = useAdapters()
  const offlineReason = useOfflineReason()
  const signatureImage = useMeQuery().data?.signatureImage
  const getAppearance = useRecipientAppearance(document)
  const displayedFile = useDisplayedFile(document)
  const ownFields = findOwnFields(document)
  const [fieldIndex, setFieldIndex] = useState(0)
  const [isChanged, setIsChanged] = useState(false)
  const currentField = ownFields[fieldIndex]
  const pageNavigation = usePageNavigation(document.pageCount, currentField?.page)
  const availability = document.allowedActions.sign
  const { file } = displayedFile

  const blockSigning = (): void => {
    haptics.playError()
    setIsChanged(true)
  }
  const hashing = useMutation({ mutationFn: (uri: string) => files.computeSha256(uri) })
  const acceptFile = (uri: string): void =>
    hashing.mutate(uri, {
      onSuccess: (sha256) =>
        sha256 === document.sha256
          ? onAccept({ id: document.id, title: document.title, sha256 })
          : blockSigning(),
      // A file that can no longer be read is not the file that was shown.
      onError: blockSigning,
    })

  function getDisabledReason(): string | null {
    if (offlineReason) return offlineReason
    if (!availability?.isAllowed) return availability?.reason ?? t('nothingToSign')
    return file || displayedFile.isDownloading ? null : t('waitingForFile')
  }

  function renderAction(): ReactElement {
    const certificateRefusal = findCertificateRefusal(availability)
    if (certificateRefusal) return <CertificateAction {...certificateRefusal} />
    const disabledReason = getDisabledReason()
    if (!signatureImage && !disabledReason) {
      return (
        <Button
          icon={SignatureIcon}
          label={t('createSignature')}
          onPress={() => navigation.navigate('Signature')}
        />
      )
    }
    return (
      <>
        {consent && !disabledReason ? (
          <Text variant="caption" color="muted">
            {consent}
          </Text>
        ) : null}
        <Button
          icon={acceptIcon}
          label={acceptLabel}
          disabledReason={disabledReason}
          isLoading={hashing.isPending || (!file && !disabledReason)}
          onPress={() => file && acceptFile(file.uri)}
        />
      </>
    )
  }

  if (isChanged) {
    return (
      <Screen title={title} subtitle={document.title} onBack={onBack} footer={secondaryAction}>
        <DocumentChanged
          onDownloadAgain={() => {
            displayedFile.downloadAgain()
            setIsChanged(false)
          }}
        />
      </Screen>
    )
  }

  return (
    <Screen
      title={title}
      subtitle={document.title}
      onBack={onBack}
      headerRight={<GridButton pageNavigation={pageNavigation} />}
      isScrollable={false}
      contentClassName="px-0"
      footer={
        <>
          {currentField && (
            <FieldStepper
              field={currentField}
              index={fieldIndex}
              fieldCount={ownFields.length}
              onSelect={(index) => {
                setFieldIndex(index)
                pageNavigation.goToPage((ownFields[index] ?? currentField).page)
              }}
            />
          )}
          {renderAction()}
          {secondaryAction}
        </>
      }
    >
      <DocumentViewer
        document={document}
        displayedFile={displayedFile}
        pageNavigation={pageNavigation}
        focusPoint={
          currentField?.page === pageNavigation.pageNumber
            ? getCenter(getBounds(currentField))
            : undefined
        }
        renderOverlay={(page) => (
          <FieldsOverlay
            document={document}
            page={page}
            renderPreview={(field) =>
              signatureImage && ownFields.includes(field) ? (
                <FieldPreview
                  field={field}
                  page={page}
                  image={signatureImage}
                  color={getAppearance(field.recipientId).color}
                  isHighlighted={field === currentField}
                />
              ) : null
            }
          />
        )}
      />
    </Screen>
  )
}
