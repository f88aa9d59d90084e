import '../src/theme/global.css'
import '@expo/metro-runtime'

import { registerRootComponent } from 'expo'

import { createBrowserAdapters } from '@/adapters/browser'
import { followDocumentLanguage } from '@/adapters/browser/system'
import { App } from '@/App'
import { createDependencies } from '@/createDependencies'

import { HIDE_MENU_STORAGE_KEY } from './constants'
import { createFakeBiometrics } from './fakes/FakeBiometrics'
import { fakeCamera } from './fakes/FakeCamera'
import { getServerUrl } from './serverUrl'
import { BiometricPrompt } from './ui/BiometricPrompt'
import { DevelopmentMenu } from './ui/DevelopmentMenu'

const { biometrics, promptStore } = createFakeBiometrics(sessionStorage)
const dependencies = createDependencies({
  // Under Metro the server has its own port; an export is served by the server itself.
  apiUrl: __DEV__ ? getServerUrl(location.hostname) : location.origin,
  adapters: { ...createBrowserAdapters(), biometrics, camera: fakeCamera },
})
followDocumentLanguage(dependencies.i18n)
const hasMenu = localStorage.getItem(HIDE_MENU_STORAGE_KEY) === null

registerRootComponent(() => (
  <>
    <App dependencies={dependencies} />
    {hasMenu && <DevelopmentMenu dependencies={dependencies} topInset={0} />}
    <BiometricPrompt promptStore={promptStore} />
  </>
))
