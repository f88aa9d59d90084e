import { InfoIcon } from 'phosphor-react-native/src/icons/Info'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { tv } from 'tailwind-variants'

import { Icon, type IconComponent } from './Icon'
import { Text } from './Text'

const reasonStyles = tv({ base: 'flex-row items-center justify-center gap-2 px-2' })

type DisabledReasonProps = { text: string; icon?: IconComponent; className?: string }

/** States why the buttons below it are disabled. */
export function DisabledReason({
  text,
  icon = InfoIcon,
  className,
}: DisabledReasonProps): ReactElement {
  return (
    <View aria-live="polite" className={reasonStyles({ className })}>
      <Icon icon={icon} color="foregroundMuted" size={18} />
      <Text color="muted" className="shrink font-medium">
        {text}
      </Text>
    </View>
  )
}
