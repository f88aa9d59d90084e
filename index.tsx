import './src/theme/global.css'

import { registerRootComponent } from 'expo'

import { createNativeAdapters } from '@/adapters/native'
import { App } from '@/App'
import { createDependencies } from '@/createDependencies'

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL
if (!serverUrl) throw new Error('EXPO_PUBLIC_SERVER_URL was not set when this app was built')

const dependencies = createDependencies({
  apiUrl: serverUrl.replace(/\/$/, ''),
  adapters: createNativeAdapters(),
})

registerRootComponent(() => <App dependencies={dependencies} />)
