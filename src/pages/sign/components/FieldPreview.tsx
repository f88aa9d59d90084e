import { format } from 'date-fns/format'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'

import type { Field, SignatureImage } from '@/api/types'
import { FieldFrame } from '@/components/page-viewer/FieldPlaceholder'
import { convertToLayout, getBounds } from '@/components/page-viewer/geometry'
import type { PageLayout } from '@/components/page-viewer/pageOverlay'
import { DateStamp } from '@/components/page-viewer/Stamp'
import { SignaturePreview } from '@/components/signature-pad/SignaturePreview'
import { useFormatters } from '@/core/formatting'

interface FieldPreviewProps {
  field: Field
  page: PageLayout
  image: SignatureImage
  color: string
  isHighlighted: boolean
}

/** One of the user's fields, filled with their signature or today's date before they confirm. */
export function FieldPreview({
  field,
  page,
  image,
  ...frameProps
}: FieldPreviewProps): ReactElement {
  const { formatCalendarDate } = useFormatters()
  const [today] = useState(() => format(new Date(), 'yyyy-MM-dd'))

  return (
    <FieldFrame {...frameProps}>
      {field.type === 'date' ? (
        <DateStamp
          size={convertToLayout(getBounds(field), page.pageSize)}
          dateText={formatCalendarDate(today)}
        />
      ) : (
        <View testID="signature-preview" className="h-4/5 w-11/12">
          <SignaturePreview image={image} />
        </View>
      )}
    </FieldFrame>
  )
}
