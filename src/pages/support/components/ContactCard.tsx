import { useMutation } from '@tanstack/react-query'
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple'
import { HeadsetIcon } from 'phosphor-react-native/src/icons/Headset'
import { type ReactElement, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useServiceInfoQuery } from '@/api/serviceInfo'
import { useErrorMessage } from '@/core/errors'
import { useAdapters } from '@/dependencies'
import { Card, ConfirmSheet, Divider, IconTile, ListRow, showToast, Text } from '@/ui'

/** The 24/7 statement and the ways to reach a person: `children`, then e-mail. */
export function ContactCard({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation('support')
  return (
    <Card className="pb-2">
      <View className="flex-row items-center gap-3 pb-4">
        <IconTile icon={HeadsetIcon} tone="accent" />
        <View className="flex-1">
          <Text variant="subheading">{t('availability.title')}</Text>
          <Text color="muted">{t('availability.message')}</Text>
        </View>
      </View>
      <Divider className="mb-2" />
      {children}
      <EmailRow />
    </Card>
  )
}

function EmailRow(): ReactElement {
  const { t } = useTranslation('support')
  const { clipboard, mailComposer } = useAdapters()
  const getErrorMessage = useErrorMessage()
  const query = useServiceInfoQuery()
  const [isFallbackOpen, setIsFallbackOpen] = useState(false)
  const address = query.data?.supportEmail

  const composing = useMutation({
    mutationFn: (recipient: string) =>
      mailComposer.compose({ recipient, subject: t('email.subject'), body: '' }),
    onSettled: (isOpened) => setIsFallbackOpen(!isOpened),
  })
  const copying = useMutation({
    mutationFn: (text: string) => clipboard.writeText(text),
    onSuccess() {
      setIsFallbackOpen(false)
      showToast(t('email.copied'))
    },
  })

  return (
    <>
      <ListRow
        icon={EnvelopeSimpleIcon}
        title={t('email.open')}
        description={address ?? (query.error && getErrorMessage(query.error))}
        isLoading={!address && query.isFetching}
        onPress={() => (address ? composing.mutate(address) : void query.refetch())}
      />
      {address ? (
        <ConfirmSheet
          isOpen={isFallbackOpen}
          onClose={() => setIsFallbackOpen(false)}
          title={t('email.noAppTitle')}
          message={t('email.noAppMessage')}
          confirmLabel={t('email.copy')}
          error={copying.error && getErrorMessage(copying.error)}
          onConfirm={() => copying.mutate(address)}
        >
          <Text selectable variant="subheading" color="accent" className="py-1">
            {address}
          </Text>
        </ConfirmSheet>
      ) : null}
    </>
  )
}
