import { PenNibIcon } from 'phosphor-react-native/src/icons/PenNib'
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { tv } from 'tailwind-variants'

import { useMeQuery } from '@/api/me'
import type { Account } from '@/api/types'
import { AccountAvatar } from '@/components/account/AccountAvatar'
import { useAccountName } from '@/components/account/useAccountName'
import { IconButton, SelectionMark, StatusChip, Text } from '@/ui'

const rowStyles = tv({
  base: 'flex-row items-center rounded-2xl',
  variants: { isActive: { true: 'bg-accent-subtle', false: 'bg-surface' } },
})

interface AccountRowProps {
  account: Account
  isActive: boolean
  onSelect: () => void
  onOpenMembers: () => void
}

export function AccountRow({
  account,
  isActive,
  onSelect,
  onOpenMembers,
}: AccountRowProps): ReactElement {
  const { t } = useTranslation('accounts')
  const name = useAccountName()(account)
  const me = useMeQuery().data
  const { type, role, memberCount, waitingDocumentCount: count } = account
  const description =
    type === 'personal'
      ? me?.name
      : `${t(`roles.${role}`)} · ${t('memberCount', { count: memberCount })}`
  const labelParts = [name, description, count > 0 && t('switcher.waitingCount', { count })]

  return (
    <View className={rowStyles({ isActive })}>
      <Pressable
        role="radio"
        aria-checked={isActive}
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={onSelect}
        className="flex-1 flex-row items-center gap-3 px-3 py-2.5 active:opacity-60"
      >
        <AccountAvatar account={account} size={44} />
        <View className="flex-1">
          <Text variant="subheading" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {description}
          </Text>
        </View>
        {!isActive && count > 0 && (
          <StatusChip icon={PenNibIcon} tone="accent" label={String(count)} />
        )}
        {isActive && <SelectionMark isSelected />}
      </Pressable>
      {type === 'organisation' && (
        <IconButton
          icon={UsersThreeIcon}
          variant={isActive ? 'surface' : 'muted'}
          label={t('switcher.manage', { name })}
          onPress={onOpenMembers}
          className="mr-2"
        />
      )}
    </View>
  )
}
