import { render, userEvent } from '@testing-library/react-native'

import { App } from '@/App'
import type { Dependencies } from '@/dependencies'

import { buildDocumentList } from './documentBuilders'
import { createTestDependencies, type TestOptions } from './testDependencies'

/** Renders the whole app. `arrange` changes the stores before the first render. */
export function renderApp(
  options: TestOptions & { arrange?: (dependencies: Dependencies) => void } = {},
) {
  const routes = { 'GET /documents': buildDocumentList([]), ...options.routes }
  const context = createTestDependencies({ ...options, routes })
  options.arrange?.(context.dependencies)
  render(<App dependencies={context.dependencies} />)
  return { ...context, user: userEvent.setup() }
}
