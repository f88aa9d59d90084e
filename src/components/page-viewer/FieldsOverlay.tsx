import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Document, Field, Recipient } from '@/api/types'

import { FIELD_ICONS, FieldPlaceholder } from './FieldPlaceholder'
import { convertToLayout, getBounds } from './geometry'
import type { PageLayout } from './pageOverlay'
import { DateStamp, SignatureStamp } from './Stamp'
import { useRecipientAppearance } from './useRecipientAppearance'

interface FieldsOverlayProps {
  document: Document
  page: PageLayout
  /** Returns what an unsigned field shows in place of its placeholder, or null. */
  renderPreview?: (field: Field) => ReactNode
}

/** The fields of one page: a stamp where the recipient has signed, otherwise a placeholder. */
export function FieldsOverlay({ document, page, renderPreview }: FieldsOverlayProps): ReactElement {
  const { t } = useTranslation('viewer')
  const getAppearance = useRecipientAppearance(document)
  const isOpenForSigning = document.state === 'draft' || document.state === 'in_progress'

  const renderStamp = (field: Field, recipient: Recipient): ReactNode => {
    const size = convertToLayout(getBounds(field), page.pageSize)
    if (field.type === 'date') {
      return <DateStamp size={size} dateText={recipient.signedDateText ?? ''} />
    }
    const caption = {
      label: recipient.signedLabelText ?? '',
      signerName: recipient.name ?? recipient.contact,
      timeText: recipient.signedTimeText ?? '',
    }
    return (
      recipient.signatureImage && (
        <View
          accessible
          role="img"
          aria-label={t('signedBy', { name: caption.signerName })}
          className="flex-1"
        >
          <SignatureStamp
            size={size}
            image={recipient.signatureImage}
            caption={caption}
            statusUrl={document.statusUrl}
          />
        </View>
      )
    )
  }

  const renderContent = (field: Field): ReactNode => {
    const recipient = document.recipients.find(({ id }) => id === field.recipientId)
    if (recipient?.state === 'signed') return renderStamp(field, recipient)
    if (!isOpenForSigning) return null
    const { name, color } = getAppearance(field.recipientId)
    return (
      renderPreview?.(field) ?? (
        <FieldPlaceholder
          icon={FIELD_ICONS[field.type]}
          label={field.type === 'date' ? t('fieldTypes.date') : name}
          color={color}
          size={convertToLayout(getBounds(field), page.layoutSize)}
        />
      )
    )
  }

  return (
    <View className="pointer-events-none absolute inset-0">
      {document.fields
        .filter((field) => field.page === page.pageNumber)
        .map((field) => (
          <View
            key={field.id}
            className="absolute"
            style={convertToLayout(getBounds(field), page.layoutSize)}
          >
            {renderContent(field)}
          </View>
        ))}
    </View>
  )
}
