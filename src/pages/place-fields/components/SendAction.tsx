import { useNavigation } from '@react-navigation/native'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { documentKeys } from '@/api/documents'
import { useSendDocumentMutation } from '@/api/drafts'
import type { Document } from '@/api/types'
import { CertificateAction, findCertificateRefusal } from '@/components/CertificateAction'
import { useOfflineReason } from '@/components/useOfflineReason'
import { useRetryMessage } from '@/components/useRetryMessage'
import { openAboveTabs } from '@/core/openAboveTabs'
import { useAdapters } from '@/dependencies'
import { Banner, Button, ConfirmSheet, showToast } from '@/ui'

import { type DraftField, isCoveringSignature } from '../draftFields'
import type { FieldAutosave } from '../useFieldAutosave'
import type { FieldEditor } from '../useFieldEditor'

interface SendActionProps {
  document: Document
  editor: FieldEditor
  autosave: FieldAutosave
  /** Called instead of sending when a signer has no signature field. */
  onInvalid: () => void
  onShowField: (field: DraftField) => void
}

/** The Send button, with the checks that come before the request. */
export function SendAction({
  document,
  editor,
  autosave,
  onInvalid,
  onShowField,
}: SendActionProps): ReactElement {
  const { t } = useTranslation('send')
  const navigation = useNavigation()
  const queryClient = useQueryClient()
  const { haptics } = useAdapters()
  const offlineReason = useOfflineReason()
  const sendDocument = useSendDocumentMutation(document)
  const [coveringField, setCoveringField] = useState<DraftField | null>(null)

  const submission = useMutation({
    async mutationFn() {
      await autosave.flush()
      await sendDocument.mutateAsync()
    },
    onSuccess() {
      haptics.playSuccess()
      showToast(t('placeFields.sent'))
      openAboveTabs(navigation, 'DocumentDetail', { documentId: document.id })
    },
    onError() {
      haptics.playError()
      // The document says whether the certificate has lapsed, or a timed-out request succeeded.
      void queryClient.invalidateQueries({ queryKey: documentKeys.all })
    },
  })

  const failure = useRetryMessage(submission.error)

  function validateAndSend(): void {
    const [signerWithoutSignature] = editor.signersWithoutSignature
    const field = editor.fields.find((candidate) => isCoveringSignature(candidate, document))
    if (signerWithoutSignature) {
      haptics.playError()
      editor.chooseSigner(signerWithoutSignature.id)
      onInvalid()
    } else if (field) {
      setCoveringField(field)
    } else {
      submission.mutate()
    }
  }

  const certificateRefusal = findCertificateRefusal(document.allowedActions.send)
  if (certificateRefusal) return <CertificateAction {...certificateRefusal} />

  return (
    <>
      {failure && !offlineReason ? <Banner tone="danger" message={failure} /> : null}
      <Button
        icon={PaperPlaneTiltIcon}
        label={t('placeFields.send')}
        disabledReason={offlineReason}
        isLoading={submission.isPending}
        onPress={validateAndSend}
      />
      {coveringField && (
        <ConfirmSheet
          isOpen
          title={t('placeFields.coveringTitle')}
          message={t('placeFields.covering', { pageNumber: coveringField.pageNumber })}
          confirmLabel={t('placeFields.coveringConfirm')}
          cancelLabel={t('placeFields.coveringCancel')}
          onConfirm={() => {
            setCoveringField(null)
            submission.mutate()
          }}
          onClose={() => {
            setCoveringField(null)
            onShowField(coveringField)
          }}
        />
      )}
    </>
  )
}
