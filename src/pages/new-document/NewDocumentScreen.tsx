import { yupResolver } from '@hookform/resolvers/yup'
import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise'
import { FolderOpenIcon } from 'phosphor-react-native/src/icons/FolderOpen'
import { UploadSimpleIcon } from 'phosphor-react-native/src/icons/UploadSimple'
import { type ReactElement, useEffect } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { object, string } from 'yup'

import { MAX_TITLE_LENGTH } from '@/api/drafts'
import { DiscardGuard } from '@/components/DiscardGuard'
import { useOfflineReason } from '@/components/useOfflineReason'
import type { ScreenProps } from '@/core/routeTypes'
import {
  Banner,
  Button,
  DocumentIllustration,
  EmptyState,
  FormTextField,
  Screen,
  showToast,
  TransferProgress,
} from '@/ui'

import { FilePreview } from './components/FilePreview'
import { PickedFileCard } from './components/PickedFileCard'
import { createTitleFromFileName, MAX_PAGE_COUNT, MAX_UPLOAD_MEGABYTES } from './pickedFile'
import { useDraftUpload } from './useDraftUpload'

export function NewDocumentScreen({ navigation, route }: ScreenProps<'NewDocument'>): ReactElement {
  const { t } = useTranslation('send')
  const offlineReason = useOfflineReason()
  const replaceDocumentId = route.params?.replaceDocumentId
  const isReplacing = replaceDocumentId !== undefined

  const form = useForm({
    defaultValues: { title: '' },
    resolver: yupResolver(
      object({ title: string().trim().required(t('newDocument.titleRequired')) }),
    ),
  })
  const isTitleEdited = form.formState.isDirty
  const draft = useDraftUpload(replaceDocumentId, (file) => {
    if (!isTitleEdited) form.reset({ title: createTitleFromFileName(file.name) })
  })
  const { file, refusal, uploadedFraction } = draft
  const isUploading = uploadedFraction !== null
  const uploadedDocumentId = draft.uploadedDocument?.id

  // An effect, because the screen can only be left once DiscardGuard has been disabled.
  useEffect(() => {
    if (!uploadedDocumentId) return
    if (isReplacing) {
      showToast(t('newDocument.replaced'))
      navigation.goBack()
    } else {
      navigation.replace('Recipients', { documentId: uploadedDocumentId })
    }
  }, [uploadedDocumentId, isReplacing, navigation, t])

  const submit = (): void =>
    isReplacing ? draft.upload('') : void form.handleSubmit(({ title }) => draft.upload(title))()

  function renderAction(): ReactElement {
    if (isUploading) {
      return (
        <TransferProgress
          label={t(uploadedFraction < 1 ? 'newDocument.uploading' : 'newDocument.checking')}
          fraction={uploadedFraction}
          onCancel={draft.cancel}
        />
      )
    }
    if (!file || refusal) {
      return (
        <Button
          icon={FolderOpenIcon}
          label={t(file ? 'newDocument.chooseAnother' : 'newDocument.choose')}
          onPress={draft.pickFile}
        />
      )
    }
    return (
      <Button
        label={t(isReplacing ? 'newDocument.replace' : 'newDocument.next')}
        disabledReason={offlineReason}
        onPress={submit}
      />
    )
  }

  return (
    <Screen
      title={t(isReplacing ? 'newDocument.replaceTitle' : 'newDocument.title')}
      subtitle={isReplacing ? undefined : t('step', { stepNumber: 1 })}
      onBack={navigation.goBack}
      footer={
        <>
          {draft.failure && !offlineReason ? (
            <Banner tone="danger" message={draft.failure} />
          ) : null}
          {renderAction()}
        </>
      }
    >
      {file ? (
        <PickedFileCard
          file={file}
          isRefused={refusal !== null}
          onChange={isUploading || refusal ? null : draft.pickFile}
        />
      ) : (
        <EmptyState
          illustration={
            <DocumentIllustration
              badgeIcon={isReplacing ? ArrowsClockwiseIcon : UploadSimpleIcon}
            />
          }
          title={t(isReplacing ? 'newDocument.replaceHeading' : 'newDocument.heading')}
          message={t('newDocument.limits', {
            maxMegabytes: MAX_UPLOAD_MEGABYTES,
            maxPageCount: MAX_PAGE_COUNT,
          })}
        />
      )}
      {refusal ? (
        <Banner tone="danger" title={t('newDocument.refusedTitle')} message={refusal} />
      ) : null}
      {isReplacing && !refusal && <Banner message={t('newDocument.replaceNote')} />}
      {file && !isReplacing && !refusal && (
        <FormTextField
          control={form.control}
          name="title"
          label={t('newDocument.titleLabel')}
          hint={t('newDocument.titleHint')}
          maxLength={MAX_TITLE_LENGTH}
          editable={!isUploading}
          returnKeyType="next"
          onSubmitEditing={submit}
          className="mt-2"
        />
      )}
      {file && !refusal && <FilePreview key={file.uri} uri={file.uri} />}
      <DiscardGuard
        isEnabled={!uploadedDocumentId && (isUploading || isTitleEdited)}
        title={t('newDocument.discardTitle')}
        message={t('newDocument.discardMessage')}
      />
    </Screen>
  )
}
