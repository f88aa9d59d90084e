import path from 'node:path'

import { type ExpoConfig, getConfig } from 'expo/config'

// The same slug and scheme let a development build of the root project open this one.
const { name, slug, scheme, version, userInterfaceStyle } = getConfig(path.join(__dirname, '..'), {
  skipPlugins: true,
}).exp

const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: ['android', 'ios', 'web'],
  web: { favicon: '../assets/favicon.png', output: 'single' },
}

export default config
