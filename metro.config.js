const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The virtual environment and the generated media hold many thousands of files that no bundle imports.
config.resolver.blockList = [
  ...config.resolver.blockList,
  /[\\/]server[\\/]\.venv[\\/]/,
  /[\\/]dev[\\/]\.data[\\/]/,
];

module.exports = config;
