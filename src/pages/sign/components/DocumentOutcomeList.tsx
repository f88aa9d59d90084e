import { CheckIcon } from 'phosphor-react-native/src/icons/Check'
import { SignatureIcon } from 'phosphor-react-native/src/icons/Signature'
import { SkipForwardIcon } from 'phosphor-react-native/src/icons/SkipForward'
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning'
import { Fragment, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Card, Divider, IconTile, ListRow } from '@/ui'

const STATE_APPEARANCES = {
  included: { icon: SignatureIcon, tone: 'accent' },
  skipped: { icon: SkipForwardIcon, tone: 'neutral' },
  signed: { icon: CheckIcon, tone: 'success' },
  failed: { icon: WarningIcon, tone: 'danger' },
} as const

export interface DocumentOutcome {
  id: string
  title: string
  state: keyof typeof STATE_APPEARANCES
  /** Why the document was not signed. */
  reason?: string
}

interface DocumentOutcomeListProps {
  outcomes: DocumentOutcome[]
  onSelect: (documentId: string) => void
}

/** The documents of a bulk signing, each with its state. */
export function DocumentOutcomeList({
  outcomes,
  onSelect,
}: DocumentOutcomeListProps): ReactElement {
  const { t } = useTranslation('sign')
  return (
    <Card className="py-1">
      {outcomes.map(({ id, title, state, reason }, index) => (
        <Fragment key={id}>
          {index > 0 && <Divider />}
          <ListRow
            leading={<IconTile size="small" {...STATE_APPEARANCES[state]} />}
            title={title}
            description={[t(`bulk.states.${state}`), reason].filter(Boolean).join(' · ')}
            onPress={() => onSelect(id)}
            className="py-3"
          />
        </Fragment>
      ))}
    </Card>
  )
}
