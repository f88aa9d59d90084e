const path = require('node:path')

const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

const ROOT_DIRECTORY = path.dirname(__dirname)

/** Creates the Metro configuration of the Expo project in `projectDirectory`: the root or dev/. */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory)
  // Cargo's build output and the server's data hold many files that Metro must not watch.
  config.resolver.blockList = [
    config.resolver.blockList,
    /[\\/](server[\\/]target|\.data|\.venv|test-results)([\\/]|$)/,
  ].flat()

  return withNativeWind(config, {
    input: path.join(ROOT_DIRECTORY, 'src/theme/global.css'),
    disableTypeScriptGeneration: true,
    inlineRem: 16,
  })
}

module.exports = { createMetroConfig }
