import { BuildingsIcon } from 'phosphor-react-native/src/icons/Buildings'
import { CertificateIcon } from 'phosphor-react-native/src/icons/Certificate'
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple'
import { MedalIcon } from 'phosphor-react-native/src/icons/Medal'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useMeQuery } from '@/api/me'
import { useServiceInfoQuery } from '@/api/serviceInfo'
import { QueryListStates } from '@/components/QueryListStates'
import type { ScreenProps } from '@/core/routeTypes'
import { Card, ListRow, Logo, Screen, Text } from '@/ui'

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const { t } = useTranslation('profile')
  const certificate = useMeQuery().data?.certificate
  const query = useServiceInfoQuery()
  const info = query.data

  return (
    <Screen title={t('about.title')} onBack={navigation.goBack}>
      <View className="items-center gap-2 px-4 py-6">
        <Logo hasWordmark size={48} />
        <Text color="muted" className="text-center">
          {t('about.tagline')}
        </Text>
      </View>
      <QueryListStates query={query} />
      {info && (
        <>
          <Card className="py-2">
            {info.operatorName ? (
              <ListRow
                icon={BuildingsIcon}
                title={t('about.operator')}
                description={info.operatorName}
              />
            ) : null}
            {certificate && (
              <ListRow
                icon={CertificateIcon}
                title={t('about.issuer')}
                description={certificate.issuerName}
              />
            )}
            <ListRow
              icon={EnvelopeSimpleIcon}
              title={t('about.supportEmail')}
              description={info.supportEmail}
            />
          </Card>
          {info.accreditations.length > 0 && (
            <Card title={t('about.accreditations')} className="pb-2">
              {info.accreditations.map((accreditation) => (
                <ListRow key={accreditation} icon={MedalIcon} title={accreditation} />
              ))}
            </Card>
          )}
          <Text variant="caption" color="muted" className="py-2 text-center">
            {t('about.version', { version: info.version })}
          </Text>
        </>
      )}
    </Screen>
  )
}
