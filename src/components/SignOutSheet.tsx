import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useSignOutMutation } from '@/api/session'
import { ConfirmSheet } from '@/ui'

interface SignOutSheetProps {
  isOpen: boolean
  onClose: () => void
}

export function SignOutSheet({ isOpen, onClose }: SignOutSheetProps): ReactElement {
  const { t } = useTranslation('common')
  const signOut = useSignOutMutation()
  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={t('signOut.action')}
      isDestructive
      isLoading={signOut.isPending}
      onConfirm={() => signOut.mutate()}
    />
  )
}
