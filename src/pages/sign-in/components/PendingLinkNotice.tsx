import { EnvelopeOpenIcon } from 'phosphor-react-native/src/icons/EnvelopeOpen'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useInvitationQuery } from '@/api/invitations'
import { hasErrorCode } from '@/core/errors'
import { useSession } from '@/dependencies'
import { Banner } from '@/ui'

/** Says what the link that opened the app leads to, and which contact to sign in with. */
export function PendingLinkNotice(): ReactElement {
  const { t } = useTranslation('signIn')
  const token = useSession(({ pendingLink }) =>
    pendingLink?.type === 'invitation' ? pendingLink.token : null,
  )
  const { data: invitation, error } = useInvitationQuery(token)
  const [hasAccount, setHasAccount] = useState(false)

  if (hasErrorCode(error, 'not_found'))
    return <Banner tone="warning" message={t('invitation.invalid')} />
  if (!invitation) return <Banner icon={EnvelopeOpenIcon} message={t('invitation.signInToOpen')} />

  const contact = invitation.maskedContact
  return (
    <Banner
      icon={EnvelopeOpenIcon}
      title={t('invitation.title', { name: invitation.senderName })}
      message={t(hasAccount ? 'invitation.useOwnContact' : 'invitation.useInvitedContact', {
        contact,
      })}
      actionLabel={hasAccount ? undefined : t('invitation.haveAccount')}
      onAction={() => setHasAccount(true)}
    />
  )
}
