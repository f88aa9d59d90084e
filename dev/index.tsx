import '../src/theme/global.css'

import { registerRootComponent } from 'expo'
import Constants from 'expo-constants'

import { createNativeAdapters } from '@/adapters/native'
import { App } from '@/App'
import { createDependencies } from '@/createDependencies'

import { getServerUrl } from './serverUrl'
import { DevelopmentMenu } from './ui/DevelopmentMenu'

const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost'
const dependencies = createDependencies({
  apiUrl: getServerUrl(metroHost),
  adapters: createNativeAdapters(),
})

registerRootComponent(() => (
  <>
    <App dependencies={dependencies} />
    <DevelopmentMenu dependencies={dependencies} topInset={Constants.statusBarHeight} />
  </>
))
