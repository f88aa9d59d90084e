import { Component, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ErrorState, Screen } from '@/ui'

function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation('common')
  return (
    <Screen>
      <ErrorState message={t('errors.crashed')} onRetry={onRetry} />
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
