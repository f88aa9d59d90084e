import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Document } from '@/api/types'
import { statusAppearances } from '@/components/document-status/documentStatus'
import { formatContact } from '@/core/contact'
import { Banner } from '@/ui'

/** Says how the last workflow run ended, with the note or reason of whoever ended it. */
export function OutcomeBanner({ document }: { document: Document }): ReactElement | null {
  const { t } = useTranslation('document')
  const { displayStatus, returnNote, recipients, auditEvents } = document

  if (displayStatus === 'completed') {
    return <Banner tone="success" icon={SealCheckIcon} message={t('outcome.completed')} />
  }
  if (displayStatus === 'expired') {
    return <Banner {...statusAppearances.expired} message={t('outcome.expired')} />
  }
  if (displayStatus === 'cancelled') {
    const reason = auditEvents.find(({ action }) => action === 'cancelled')?.note
    return (
      <Banner
        {...statusAppearances.cancelled}
        title={t('outcome.cancelled')}
        message={reason ?? t('outcome.cancelledWithoutReason')}
      />
    )
  }
  const decliner = recipients.find(({ state }) => state === 'declined')
  if (decliner?.note) {
    return (
      <Banner
        {...statusAppearances.declined}
        title={t('outcome.declined', { name: decliner.name ?? formatContact(decliner.contact) })}
        message={decliner.note}
      />
    )
  }
  return (
    returnNote && (
      <Banner
        {...statusAppearances.returned}
        title={t(document.state === 'draft' ? 'outcome.returned' : 'outcome.returnedEarlier', {
          name: returnNote.reviewerName,
        })}
        message={returnNote.note}
      />
    )
  )
}
