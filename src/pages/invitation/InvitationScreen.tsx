import { EnvelopeOpenIcon } from 'phosphor-react-native/src/icons/EnvelopeOpen'
import { LinkBreakIcon } from 'phosphor-react-native/src/icons/LinkBreak'
import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { useInvitationQuery } from '@/api/invitations'
import { StepPlaceholder } from '@/components/StepPlaceholder'
import { hasErrorCode } from '@/core/errors'
import type { ScreenProps } from '@/core/routeTypes'
import { useSession } from '@/dependencies'
import { Button, DocumentIllustration, EmptyState, Screen } from '@/ui'

/** Opens an invitation's document, or offers to add the contact that it was sent to. */
export function InvitationScreen({ navigation, route }: ScreenProps<'Invitation'>): ReactElement {
  const { t } = useTranslation(['signIn', 'common'])
  const query = useInvitationQuery(route.params.token)
  const setPendingLink = useSession((state) => state.setPendingLink)
  const { documentId, accountId = null, senderName, maskedContact } = query.data ?? {}
  const layout = { title: t('invitation.header'), onBack: navigation.goBack }

  useEffect(() => {
    if (!documentId) return
    navigation.popTo('Tabs')
    setPendingLink({ type: 'document', documentId, accountId })
  }, [accountId, documentId, navigation, setPendingLink])

  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <Screen {...layout}>
        <EmptyState
          icon={LinkBreakIcon}
          tone="warning"
          title={t('invitation.invalidTitle')}
          message={t('invitation.invalid')}
        />
      </Screen>
    )
  }
  if (!query.data || documentId) {
    return (
      <Screen {...layout}>
        <StepPlaceholder query={query} />
      </Screen>
    )
  }
  return (
    <Screen
      {...layout}
      footerVariant="plain"
      footer={
        <>
          <Button
            label={t('invitation.addContact')}
            onPress={() => navigation.navigate('AddContact', { maskedContact })}
          />
          <Button
            variant="text"
            size="small"
            label={t('invitation.notMine')}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <EmptyState
        illustration={<DocumentIllustration badgeIcon={EnvelopeOpenIcon} />}
        title={t('invitation.title', { name: senderName })}
        message={t('invitation.otherContact', { contact: maskedContact })}
      />
    </Screen>
  )
}
