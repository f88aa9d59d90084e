import { useQueryClient } from '@tanstack/react-query'
import { Component, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useIsOnline } from '@/dependencies'
import { ErrorState, Screen } from '@/ui'

function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation('common')
  const queryClient = useQueryClient()
  const isOnline = useIsOnline()

  function restart(): void {
    // Cached data that caused the failure would cause it again. Offline, it is the only copy.
    if (isOnline) queryClient.removeQueries()
    onRetry()
  }

  return (
    <Screen>
      <ErrorState message={t('errors.crashed')} onRetry={restart} />
    </Screen>
  )
}

/** Replaces a subtree that failed to render with an offer to start it again. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false }

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true }
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children
    return <CrashScreen onRetry={() => this.setState({ hasFailed: false })} />
  }
}
