import { FilePdfIcon } from 'phosphor-react-native/src/icons/FilePdf'
import { FileXIcon } from 'phosphor-react-native/src/icons/FileX'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { LocalFile } from '@/adapters/files'
import { useFormatters } from '@/core/formatting'
import { Button, Card, IconTile, Text } from '@/ui'

interface PickedFileCardProps {
  file: LocalFile
  isRefused: boolean
  /** Null hides the button. */
  onChange: (() => void) | null
}

export function PickedFileCard({ file, isRefused, onChange }: PickedFileCardProps): ReactElement {
  const { t } = useTranslation('send')
  const { formatFileSize } = useFormatters()
  return (
    <Card className="flex-row items-center gap-3">
      <IconTile icon={isRefused ? FileXIcon : FilePdfIcon} tone={isRefused ? 'danger' : 'accent'} />
      <View className="flex-1 gap-0.5">
        <Text variant="label" numberOfLines={2}>
          {file.name}
        </Text>
        <Text variant="caption" color="muted">
          {formatFileSize(file.sizeBytes)}
        </Text>
      </View>
      {onChange && (
        <Button
          variant="text"
          size="small"
          label={t('newDocument.change')}
          onPress={onChange}
          className="-mr-2"
        />
      )}
    </Card>
  )
}
