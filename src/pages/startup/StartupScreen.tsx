import { BottomSheetModalProvider } from '@gorhom/bottom-sheet'
import type { UseQueryResult } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'

import { QueryErrorState } from '@/components/QueryErrorState'
import { SignOutSheet } from '@/components/SignOutSheet'
import { useTheme } from '@/theme'
import { Button, Logo, Screen } from '@/ui'

/** Shown until `query`, which decides the first screen, has data. */
export function StartupScreen({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTranslation('common')
  const { colors } = useTheme()
  const [isSignOutOpen, setIsSignOutOpen] = useState(false)

  if (!query.isError) {
    return (
      <View className="flex-1 items-center justify-center gap-6">
        <Logo hasWordmark={false} size={96} />
        <ActivityIndicator aria-label={t('loading')} color={colors.accent} />
      </View>
    )
  }
  return (
    <BottomSheetModalProvider>
      <Screen
        footerVariant="plain"
        footer={
          <Button
            variant="text"
            label={t('signOut.action')}
            onPress={() => setIsSignOutOpen(true)}
          />
        }
      >
        <QueryErrorState query={query} />
      </Screen>
      <SignOutSheet isOpen={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </BottomSheetModalProvider>
  )
}
