import { useNavigation } from '@react-navigation/native'
import { AddressBookIcon } from 'phosphor-react-native/src/icons/AddressBook'
import { DevicesIcon } from 'phosphor-react-native/src/icons/Devices'
import { InfoIcon } from 'phosphor-react-native/src/icons/Info'
import { PasswordIcon } from 'phosphor-react-native/src/icons/Password'
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit'
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck'
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useMeQuery } from '@/api/me'
import { IdentityBanner } from '@/components/IdentityBanner'
import { SignOutSheet } from '@/components/SignOutSheet'
import { StaleBanner } from '@/components/StaleBanner'
import { Card, ListRow, Screen, useRefreshControl } from '@/ui'

import { BiometricsRow } from './components/BiometricsRow'
import { CertificateCard } from './components/CertificateCard'
import { AppearanceRow, LanguageRow } from './components/PreferenceRows'
import { SignatureCard } from './components/SignatureCard'

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'common'])
  const { navigate } = useNavigation()
  const query = useMeQuery()
  const refreshControl = useRefreshControl(query.refetch)
  const [isSigningOut, setIsSigningOut] = useState(false)
  const me = query.data

  return (
    <Screen isTabScreen largeTitle={t('common:tabs.Profile')} refreshControl={refreshControl}>
      <StaleBanner query={query} />
      {me && <CertificateCard me={me} />}
      <IdentityBanner />
      {me && <SignatureCard image={me.signatureImage} />}
      <Card className="py-2">
        <ListRow icon={PasswordIcon} title={t('changePin')} onPress={() => navigate('ChangePin')} />
        <BiometricsRow />
        <LanguageRow />
        <AppearanceRow />
      </Card>
      <Card className="py-2">
        <ListRow
          icon={AddressBookIcon}
          title={t('contacts.title')}
          onPress={() => navigate('Contacts')}
        />
        <ListRow
          icon={DevicesIcon}
          title={t('devices.title')}
          onPress={() => navigate('Devices')}
        />
        <ListRow
          icon={ShieldCheckIcon}
          title={t('privacy.title')}
          onPress={() => navigate('Privacy')}
        />
        <ListRow icon={InfoIcon} title={t('about.title')} onPress={() => navigate('About')} />
      </Card>
      <Card className="py-2">
        <ListRow
          icon={SignOutIcon}
          title={t('common:signOut.action')}
          onPress={() => setIsSigningOut(true)}
        />
        {me?.certificate?.state === 'active' && (
          <ListRow
            isDestructive
            icon={ProhibitIcon}
            title={t('revoke.title')}
            onPress={() => navigate('RevokeCertificate')}
          />
        )}
      </Card>
      <SignOutSheet isOpen={isSigningOut} onClose={() => setIsSigningOut(false)} />
    </Screen>
  )
}
