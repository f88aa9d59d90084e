import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { tv } from 'tailwind-variants'

import { Icon } from './Icon'
import { Text } from './Text'

const PRODUCT_NAME = 'Absah'

const logoStyles = tv({ base: 'flex-row items-center gap-2' })

type LogoProps = { hasWordmark?: boolean; size?: number; className?: string }

export function Logo({ hasWordmark = true, size = 32, className }: LogoProps): ReactElement {
  return (
    <View accessible role="img" aria-label={PRODUCT_NAME} className={logoStyles({ className })}>
      <Icon icon={SealCheckIcon} color="accent" weight="fill" size={size} />
      {hasWordmark && <Text className="font-bold text-xl tracking-[-0.3px]">{PRODUCT_NAME}</Text>}
    </View>
  )
}
