import './src/theme/global.css'

import { registerRootComponent } from 'expo'

import { createBrowserAdapters } from '@/adapters/browser'
import { followDocumentLanguage } from '@/adapters/browser/system'
import { App } from '@/App'
import { createDependencies } from '@/createDependencies'

const dependencies = createDependencies({
  apiUrl: location.origin,
  adapters: createBrowserAdapters(),
})
followDocumentLanguage(dependencies.i18n)

registerRootComponent(() => <App dependencies={dependencies} />)
