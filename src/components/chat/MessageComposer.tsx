import { useMutation } from '@tanstack/react-query'
import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'

import type { Conversation } from '@/api/support'
import { useErrorMessage } from '@/core/errors'
import { useAdapters } from '@/dependencies'
import { useTheme } from '@/theme'
import { DisabledReason, IconButton, TextField } from '@/ui'

import { DiscardGuard } from '../DiscardGuard'
import { useOfflineReason } from '../useOfflineReason'

/** The text stays in the field until the server has stored it. */
export function MessageComposer({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation('support')
  const { colors } = useTheme()
  const { device } = useAdapters()
  const getErrorMessage = useErrorMessage()
  const offlineReason = useOfflineReason()
  // A retry of the same text keeps its id, so a request that timed out is not stored twice.
  const [draft, setDraft] = useState({ text: '', messageId: '' })
  const sending = useMutation({
    mutationFn: ({ text, messageId }: typeof draft) => conversation.sendMessage(text, messageId),
    onSuccess: (_, sent) =>
      setDraft((current) => (current === sent ? { ...sent, text: '' } : current)),
  })
  const hasText = draft.text.trim() !== ''

  return (
    <>
      {offlineReason && <DisabledReason text={offlineReason} />}
      <TextField
        multiline
        isCompact
        isLabelHidden
        label={t('chat.inputLabel')}
        placeholder={t('chat.placeholder')}
        value={draft.text}
        onChangeText={(text) => setDraft({ text, messageId: device.createUuid() })}
        error={sending.error && getErrorMessage(sending.error)}
        trailing={
          sending.isPending ? (
            <View className="h-11 w-11 items-center justify-center">
              <ActivityIndicator aria-label={t('chat.sending')} color={colors.accent} />
            </View>
          ) : (
            <IconButton
              variant="accent"
              icon={PaperPlaneTiltIcon}
              label={t('chat.send')}
              isDisabled={!hasText || offlineReason !== null}
              onPress={() => sending.mutate(draft)}
            />
          )
        }
      />
      <DiscardGuard
        isEnabled={hasText}
        title={t('chat.discardTitle')}
        message={t('chat.discardMessage')}
      />
    </>
  )
}
