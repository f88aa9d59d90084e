import { useNavigation } from '@react-navigation/native'
import { SignatureIcon } from 'phosphor-react-native/src/icons/Signature'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { SignatureImage } from '@/api/types'
import { SignaturePreview } from '@/components/signature-pad/SignaturePreview'
import { Button, Card, ListRow } from '@/ui'

export function SignatureCard({ image }: { image: SignatureImage | null }): ReactElement {
  const { t } = useTranslation('profile')
  const navigation = useNavigation()
  const openSignaturePad = (): void => navigation.navigate('Signature')

  if (!image) {
    return (
      <Card className="py-2">
        <ListRow
          icon={SignatureIcon}
          title={t('signature.add')}
          description={t('signature.addDescription')}
          onPress={openSignaturePad}
        />
      </Card>
    )
  }
  return (
    <Card className="flex-row items-center gap-1 pr-2">
      <View
        accessible
        role="img"
        aria-label={t('signature.label')}
        className="h-14 flex-1 rounded-2xl border border-dashed border-border bg-white px-3 py-2"
      >
        <SignaturePreview image={image} />
      </View>
      <Button
        variant="text"
        size="small"
        label={t('signature.redraw')}
        onPress={openSignaturePad}
      />
    </Card>
  )
}
