import { ArrowDownIcon } from 'phosphor-react-native/src/icons/ArrowDown'
import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft'
import { ArrowRightIcon } from 'phosphor-react-native/src/icons/ArrowRight'
import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp'
import { MinusIcon } from 'phosphor-react-native/src/icons/Minus'
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Rectangle, Size } from '@/components/page-viewer/geometry'
import { Button, IconButton, Text, useBackHandler } from '@/ui'

import type { DraftField } from '../draftFields'
import { getMinimumSize, moveBounds, resizeBounds } from '../fieldGeometry'

/** In page fractions. */
const MOVE_STEP = 0.02
/** As a fraction of the field's size. */
const RESIZE_STEP = 0.1

const MOVES = [
  { name: 'left', icon: ArrowLeftIcon, offset: { x: -MOVE_STEP, y: 0 } },
  { name: 'up', icon: ArrowUpIcon, offset: { x: 0, y: -MOVE_STEP } },
  { name: 'down', icon: ArrowDownIcon, offset: { x: 0, y: MOVE_STEP } },
  { name: 'right', icon: ArrowRightIcon, offset: { x: MOVE_STEP, y: 0 } },
] as const

const RESIZES = [
  { name: 'smaller', icon: MinusIcon, ratio: -RESIZE_STEP },
  { name: 'larger', icon: PlusIcon, ratio: RESIZE_STEP },
] as const

interface AdjustPanelProps {
  field: DraftField
  signerName: string
  pageSize: Size
  onBoundsChange: (bounds: Rectangle) => void
  onDone: () => void
}

/** Moves and resizes a field with buttons: the alternative to dragging. */
export function AdjustPanel({
  field: { type, bounds },
  signerName,
  pageSize,
  onBoundsChange,
  onDone,
}: AdjustPanelProps): ReactElement {
  const { t } = useTranslation(['send', 'viewer'])
  useBackHandler(onDone)

  const resizeBy = (ratio: number): void => {
    const offset = { x: bounds.width * ratio, y: bounds.height * ratio }
    onBoundsChange(resizeBounds(bounds, offset, getMinimumSize(type, pageSize)))
  }

  return (
    <>
      <View className="min-h-16 justify-center gap-0.5">
        <Text role="heading" variant="subheading" numberOfLines={1}>
          {t('placeFields.adjustTitle', { type: t(`viewer:fieldTypes.${type}`), name: signerName })}
        </Text>
        <Text variant="caption" color="muted" aria-live="polite">
          {t('placeFields.position', {
            left: Math.round(bounds.x * 100),
            top: Math.round(bounds.y * 100),
            width: Math.round(bounds.width * 100),
          })}
        </Text>
      </View>
      <View className="mb-2 flex-row justify-between">
        {MOVES.map(({ name, icon, offset }) => (
          <IconButton
            key={name}
            variant="muted"
            icon={icon}
            label={t(`placeFields.adjustments.${name}`)}
            onPress={() => onBoundsChange(moveBounds(bounds, offset))}
          />
        ))}
        {RESIZES.map(({ name, icon, ratio }) => (
          <IconButton
            key={name}
            variant="muted"
            icon={icon}
            label={t(`placeFields.adjustments.${name}`)}
            onPress={() => resizeBy(ratio)}
          />
        ))}
      </View>
      <Button variant="tonal" label={t('placeFields.done')} onPress={onDone} />
    </>
  )
}
