import { CameraSlashIcon } from 'phosphor-react-native/src/icons/CameraSlash'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useAdapters } from '@/dependencies'
import { Button, EmptyState, Screen, useBackHandler } from '@/ui'

interface CameraDeniedStepProps {
  isBlocked: boolean
  onRetry: () => void
  onBack: () => void
  secondaryAction?: ReactNode
}

export function CameraDeniedStep(props: CameraDeniedStepProps): ReactElement {
  const { isBlocked, onRetry, onBack, secondaryAction } = props
  const { t } = useTranslation(['identity', 'common'])
  const { openSettings } = useAdapters().links
  const isSettingsPrimary = isBlocked && openSettings !== null
  useBackHandler(onBack)

  return (
    <Screen
      title={t('title')}
      onBack={onBack}
      footerVariant="plain"
      footer={
        <>
          {openSettings && (
            <Button
              variant={isSettingsPrimary ? 'primary' : 'secondary'}
              label={t('cameraDenied.openSettings')}
              onPress={() => void openSettings()}
            />
          )}
          <Button
            variant={isSettingsPrimary ? 'secondary' : 'primary'}
            label={t('common:retry')}
            onPress={onRetry}
          />
          {secondaryAction}
        </>
      }
    >
      <EmptyState
        icon={CameraSlashIcon}
        tone="warning"
        title={t('cameraDenied.title')}
        message={`${t('cameraDenied.reason')} ${t(openSettings ? 'cameraDenied.phoneHint' : 'cameraDenied.browserHint')}`}
      />
    </Screen>
  )
}
