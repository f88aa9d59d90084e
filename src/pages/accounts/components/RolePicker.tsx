import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { AccountRole } from '@/api/types'
import { SegmentedControl, Text } from '@/ui'

const ROLES: AccountRole[] = ['member', 'owner']

interface RolePickerProps {
  value: AccountRole
  onChange: (role: AccountRole) => void
}

export function RolePicker({ value, onChange }: RolePickerProps): ReactElement {
  const { t } = useTranslation('accounts')
  return (
    <View className="gap-2">
      <SegmentedControl
        label={t('roleLabel')}
        options={ROLES.map((role) => ({ value: role, label: t(`roles.${role}`) }))}
        value={value}
        onChange={onChange}
      />
      <Text variant="caption" color="muted" className="min-h-8">
        {t(`roleDescriptions.${value}`)}
      </Text>
    </View>
  )
}
