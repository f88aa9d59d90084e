import { useTranslation } from 'react-i18next'

import type { Account } from '@/api/types'

/** Returns a function that names an account: "Personal", or the name of the organisation. */
export function useAccountName(): (account: Account) => string {
  const { t } = useTranslation('accounts')
  return (account) => (account.type === 'personal' ? t('personal') : account.name)
}
