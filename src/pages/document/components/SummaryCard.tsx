import { useNavigation } from '@react-navigation/native'
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, useWindowDimensions, View } from 'react-native'

import type { Document } from '@/api/types'
import { DocumentStatusChip } from '@/components/document-status/DocumentStatusChip'
import { PageThumbnail } from '@/components/page-viewer/PageThumbnail'
import { useFormatters } from '@/core/formatting'
import { Card, Divider, Icon, Text } from '@/ui'

const THUMBNAIL_WIDTH_FRACTION = 0.225
const MAX_THUMBNAIL_WIDTH = 88
const MAX_LARGE_TITLE_LENGTH = 40

/** The title, status and first page. Pressing it opens the document for reading. */
export function SummaryCard({ document }: { document: Document }): ReactElement {
  const { t } = useTranslation('document')
  const { formatFileSize, formatShortDateTime } = useFormatters()
  const navigation = useNavigation()
  const windowWidth = useWindowDimensions().width
  const thumbnailWidth = Math.min(windowWidth * THUMBNAIL_WIDTH_FRACTION, MAX_THUMBNAIL_WIDTH)
  const { read } = document.allowedActions
  const isReadable = read?.isAllowed === true

  return (
    <Card>
      <Pressable
        role="button"
        disabled={!isReadable}
        onPress={() => navigation.navigate('Read', { documentId: document.id })}
        className="flex-row gap-4 active:opacity-70"
      >
        <View className="pointer-events-none">
          <PageThumbnail document={document} width={thumbnailWidth} />
        </View>
        <View className="flex-1 items-start gap-1.5">
          <DocumentStatusChip document={document} />
          <Text
            variant="subheading"
            className={
              document.title.length > MAX_LARGE_TITLE_LENGTH
                ? 'self-stretch'
                : 'self-stretch text-lg'
            }
          >
            {document.title}
          </Text>
          <View className="gap-0.5 self-stretch">
            <Text variant="caption" color="muted">
              {document.isSender ? t('fromYou') : t('from', { name: document.senderName })}
            </Text>
            {isReadable && (
              <Text variant="caption" color="muted">
                {`${t('pageCount', { count: document.pageCount })} · ${formatFileSize(document.sizeBytes)}`}
              </Text>
            )}
          </View>
          {isReadable ? (
            <Text variant="label" color="accent" className="mt-0.5">
              {t('read')}
            </Text>
          ) : (
            <Text variant="captionStrong" color="muted">
              {read?.reason}
            </Text>
          )}
        </View>
      </Pressable>
      {document.deadline && document.state === 'in_progress' && (
        <>
          <Divider className="my-3" />
          <View className="flex-row items-center gap-2">
            <Icon icon={CalendarBlankIcon} color="foregroundMuted" size={18} />
            <Text color="muted" className="flex-1">
              {t('deadline', { time: formatShortDateTime(document.deadline) })}
            </Text>
          </View>
        </>
      )}
    </Card>
  )
}
