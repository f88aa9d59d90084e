import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { ChatsCircleIcon } from 'phosphor-react-native/src/icons/ChatsCircle'
import { FilesIcon } from 'phosphor-react-native/src/icons/Files'
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck'
import { UserIcon } from 'phosphor-react-native/src/icons/User'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useMeQuery } from '@/api/me'
import type { TabParamList } from '@/core/routeTypes'
import { HomeScreen } from '@/pages/home/HomeScreen'
import { ProfileScreen } from '@/pages/profile/ProfileScreen'
import { SupportScreen } from '@/pages/support/SupportScreen'
import { VerifyScreen } from '@/pages/verify/VerifyScreen'
import { TabBar } from '@/ui'

const Tab = createBottomTabNavigator<TabParamList>()

const TAB_ICONS = {
  Documents: FilesIcon,
  Verify: SealCheckIcon,
  Support: ChatsCircleIcon,
  Profile: UserIcon,
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation('common')
  const unreadCount = useMeQuery().data?.unreadSupportMessageCount
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} icons={TAB_ICONS} />}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`tabs.${route.name}`),
        tabBarBadge: (route.name === 'Support' && unreadCount) || undefined,
      })}
    >
      <Tab.Screen name="Documents" component={HomeScreen} />
      <Tab.Screen name="Verify" component={VerifyScreen} />
      <Tab.Screen name="Support" component={SupportScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  )
}
