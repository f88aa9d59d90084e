import { screen } from '@testing-library/react-native'

import type { Document, Me } from '@/api/types'
import { DocumentDetailScreen } from '@/pages/document/DocumentDetailScreen'

import type { FakeRoutes } from './FakeApi'
import { renderScreen } from './renderScreen'

/** Renders Document Detail, and waits until it shows `document`. */
export async function renderDocumentDetail(document: Document, routes: FakeRoutes = {}, me?: Me) {
  const context = renderScreen(DocumentDetailScreen, {
    me,
    params: { documentId: document.id },
    routes: { 'GET /documents/{id}': document, ...routes },
  })
  await screen.findByText(document.title)

  const pressButton = async (name: string) =>
    context.user.press(await screen.findByRole('button', { name }))

  async function pressMenuItem(name: string) {
    await pressButton('More actions')
    await pressButton(name)
  }

  return { ...context, pressButton, pressMenuItem }
}
