import { FilePdfIcon } from 'phosphor-react-native/src/icons/FilePdf'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Button, Card, Icon, Text } from '@/ui'

interface FileCardProps {
  name: string
  /** Shows the button that picks another file. */
  onChange?: () => void
}

export function FileCard({ name, onChange }: FileCardProps): ReactElement {
  const { t } = useTranslation('verify')
  return (
    <Card className="min-h-13 flex-row items-center gap-3 py-1 pr-1">
      <Icon icon={FilePdfIcon} color="foregroundMuted" />
      <Text variant="label" numberOfLines={1} ellipsizeMode="middle" className="flex-1">
        {name}
      </Text>
      {onChange && (
        <Button
          variant="text"
          size="small"
          label={t('change')}
          accessibilityLabel={t('changeLabel')}
          onPress={onChange}
        />
      )}
    </Card>
  )
}
