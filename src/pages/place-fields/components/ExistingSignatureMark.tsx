import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { ExistingSignature } from '@/api/types'
import { FieldFrame } from '@/components/page-viewer/FieldPlaceholder'
import { convertToLayout, getBounds } from '@/components/page-viewer/geometry'
import type { PageLayout } from '@/components/page-viewer/pageOverlay'
import { PAPER_PALETTE } from '@/components/page-viewer/paper'
import { PAPER_COLOR } from '@/theme'
import { Text } from '@/ui'

interface ExistingSignatureMarkProps {
  signature: ExistingSignature
  page: PageLayout
}

/** Outlines a signature that the uploaded file already has. */
export function ExistingSignatureMark({
  signature,
  page,
}: ExistingSignatureMarkProps): ReactElement {
  const { t } = useTranslation('send')
  return (
    <View className="absolute" style={convertToLayout(getBounds(signature), page.layoutSize)}>
      <FieldFrame color={PAPER_PALETTE.warning} isHighlighted />
      {page.isInteractive && (
        <View className="absolute -bottom-4 w-44 items-start">
          <View
            className="flex-row items-center gap-1 rounded px-1.5"
            style={{ backgroundColor: PAPER_PALETTE.warning }}
          >
            <View aria-hidden>
              <SealCheckIcon color={PAPER_COLOR} size={11} weight="fill" />
            </View>
            <Text
              variant="captionStrong"
              color="white"
              allowFontScaling={false}
              style={{ fontSize: 10 }}
            >
              {t('placeFields.existingSignature')}
            </Text>
          </View>
        </View>
      )}
    </View>
  )
}
