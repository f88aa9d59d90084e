import { CertificateIcon } from 'phosphor-react-native/src/icons/Certificate'
import { FileMagnifyingGlassIcon } from 'phosphor-react-native/src/icons/FileMagnifyingGlass'
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass'
import { UserCheckIcon } from 'phosphor-react-native/src/icons/UserCheck'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import { Card, DocumentIllustration, ListRow, Text } from '@/ui'

const ILLUSTRATION_HEIGHT_FRACTION = 0.19

export function VerifyIntro(): ReactElement {
  const { t } = useTranslation('verify')
  const { height } = useWindowDimensions()
  return (
    <View className="grow justify-center gap-4">
      <View className="items-center gap-1.5 px-4">
        <DocumentIllustration
          badgeIcon={MagnifyingGlassIcon}
          size={height * ILLUSTRATION_HEIGHT_FRACTION}
        />
        <Text variant="heading" className="mt-2 text-center">
          {t('intro.title')}
        </Text>
        <Text color="muted" className="text-center">
          {t('intro.message')}
        </Text>
      </View>
      <Card className="py-2">
        <ListRow icon={UserCheckIcon} title={t('intro.signers')} />
        <ListRow icon={FileMagnifyingGlassIcon} title={t('intro.integrity')} />
        <ListRow icon={CertificateIcon} title={t('intro.certificates')} />
      </Card>
    </View>
  )
}
