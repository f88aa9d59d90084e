import type { DocumentSummary } from '@/api/types'
import type { RootNavigation } from '@/core/routeTypes'

/** Opens `draft` at its unfinished step, with the earlier step below it for the back button. */
export function resumeDraft(
  navigation: Pick<RootNavigation, 'navigate'>,
  draft: Pick<DocumentSummary, 'id' | 'totalStepCount'>,
): void {
  navigation.navigate('Recipients', { documentId: draft.id })
  if (draft.totalStepCount > 0) navigation.navigate('PlaceFields', { documentId: draft.id })
}
