const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

const config = getDefaultConfig(__dirname)
// Cargo's build output holds tens of thousands of files that Metro must not crawl.
config.resolver.blockList = [config.resolver.blockList, /[\\/]server[\\/]target[\\/]/].flat()

module.exports = withNativeWind(config, { input: './src/theme/global.css', inlineRem: 16 })
