import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash'
import { InfoIcon } from 'phosphor-react-native/src/icons/Info'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { tv } from 'tailwind-variants'

import { Icon } from './Icon'
import { Text } from './Text'

const reasonStyles = tv({ base: 'flex-row items-center justify-center gap-2 px-2' })

type DisabledReasonProps = { text: string; className?: string }

/** States why the buttons below it are disabled. */
export function DisabledReason({ text, className }: DisabledReasonProps): ReactElement {
  const { t } = useTranslation()
  const icon = text === t('needsConnection') ? CloudSlashIcon : InfoIcon
  return (
    <View aria-live="polite" className={reasonStyles({ className })}>
      <Icon icon={icon} color="foregroundMuted" size={18} />
      <Text color="muted" className="shrink font-medium">
        {text}
      </Text>
    </View>
  )
}
