import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft'
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight'
import { MagnifyingGlassMinusIcon } from 'phosphor-react-native/src/icons/MagnifyingGlassMinus'
import { MagnifyingGlassPlusIcon } from 'phosphor-react-native/src/icons/MagnifyingGlassPlus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { IconButton, Text } from '@/ui'

import { clamp } from './geometry'
import { MAX_ZOOM, MIN_ZOOM } from './zoom'

const ZOOM_STEP = 1

interface ViewerControlsProps {
  pageNumber: number
  pageCount: number
  zoom: number
  onPageChange: (pageNumber: number) => void
  onZoomChange: (zoom: number) => void
}

/** Buttons for what a swipe and a pinch do. */
export function ViewerControls({
  pageNumber,
  pageCount,
  zoom,
  onPageChange,
  onZoomChange,
}: ViewerControlsProps): ReactElement {
  const { t } = useTranslation('viewer')
  const changeZoom = (delta: number): void => onZoomChange(clamp(zoom + delta, MIN_ZOOM, MAX_ZOOM))

  return (
    <View className="flex-row justify-between gap-2 px-4 pb-2 pt-1">
      <View className="shrink flex-row items-center rounded-full bg-surface">
        <IconButton
          icon={CaretLeftIcon}
          label={t('previousPage')}
          isDisabled={pageNumber <= 1}
          onPress={() => onPageChange(pageNumber - 1)}
        />
        <Text variant="captionStrong" aria-live="polite" className="shrink text-center">
          {t('pagePosition', { pageNumber, pageCount })}
        </Text>
        <IconButton
          icon={CaretRightIcon}
          label={t('nextPage')}
          isDisabled={pageNumber >= pageCount}
          onPress={() => onPageChange(pageNumber + 1)}
        />
      </View>
      <View className="flex-row items-center rounded-full bg-surface">
        <IconButton
          icon={MagnifyingGlassMinusIcon}
          label={t('zoomOut')}
          isDisabled={zoom <= MIN_ZOOM}
          onPress={() => changeZoom(-ZOOM_STEP)}
        />
        <IconButton
          icon={MagnifyingGlassPlusIcon}
          label={t('zoomIn')}
          isDisabled={zoom >= MAX_ZOOM}
          onPress={() => changeZoom(ZOOM_STEP)}
        />
      </View>
    </View>
  )
}
