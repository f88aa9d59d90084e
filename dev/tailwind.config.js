// NativeWind runs Tailwind with the configuration of the current project's directory.
module.exports = require('../tailwind.config')
