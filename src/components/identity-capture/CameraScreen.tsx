import { StatusBar } from 'expo-status-bar'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ThemeProvider } from '@/theme'
import { Screen, useBackHandler } from '@/ui'

interface CameraScreenProps {
  subtitle: string
  onBack: () => void
  footer: ReactNode
  children: ReactNode
}

/** The layout of a camera step, which is dark in both themes. */
export function CameraScreen({ onBack, ...props }: CameraScreenProps): ReactElement {
  const { t } = useTranslation('identity')
  useBackHandler(onBack)
  return (
    <ThemeProvider colorScheme="dark">
      <StatusBar style="light" />
      <Screen title={t('title')} onBack={onBack} footerVariant="plain" {...props} />
    </ThemeProvider>
  )
}
