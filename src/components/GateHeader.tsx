import { useNavigation } from '@react-navigation/native'
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question'
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { IconButton, Logo } from '@/ui'

import { SignOutSheet } from './SignOutSheet'

/** The header of a screen that stands between sign-in and Home, with Help and Sign out. */
export function GateHeader(): ReactElement {
  const { t } = useTranslation('common')
  const navigation = useNavigation()
  const [isSignOutOpen, setIsSignOutOpen] = useState(false)
  return (
    <View className="flex-row items-center gap-2 px-4 pb-3 pt-2">
      <Logo className="flex-1" />
      <IconButton
        icon={QuestionIcon}
        label={t('help')}
        onPress={() => navigation.navigate('Help')}
      />
      <IconButton
        icon={SignOutIcon}
        label={t('signOut.action')}
        onPress={() => setIsSignOutOpen(true)}
      />
      <SignOutSheet isOpen={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </View>
  )
}
