const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// No bundle imports from these, and without Watchman Metro exits when a directory vanishes
// just as it starts to watch it, which test runs and builds cause.
const UNWATCHED_DIRECTORIES = [
  '.mypy_cache',
  '.ruff_cache',
  'coverage',
  'dev/.data',
  'dist',
  'playwright-report',
  'screenshots',
  'server',
  'test-results',
];

function buildDirectoryPattern(directory) {
  const escapedPath = path
    .join(__dirname, directory)
    .replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return new RegExp(`^${escapedPath}($|[\\\\/])`);
}

const config = getDefaultConfig(__dirname);
config.resolver.blockList = [
  ...config.resolver.blockList,
  ...UNWATCHED_DIRECTORIES.map(buildDirectoryPattern),
];

module.exports = config;
