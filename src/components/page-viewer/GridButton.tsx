import { FileIcon } from 'phosphor-react-native/src/icons/File'
import { SquaresFourIcon } from 'phosphor-react-native/src/icons/SquaresFour'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { IconButton } from '@/ui'

import type { PageNavigation } from './usePageNavigation'

/** The header button that switches between one page and the grid of all pages. */
export function GridButton({ pageNavigation }: { pageNavigation: PageNavigation }): ReactElement {
  const { t } = useTranslation('viewer')
  const { isGridVisible, toggleGrid } = pageNavigation
  return (
    <IconButton
      icon={isGridVisible ? FileIcon : SquaresFourIcon}
      label={t(isGridVisible ? 'hideGrid' : 'showGrid')}
      onPress={toggleGrid}
    />
  )
}
