// The Hermes bundles that `npm run check:native` exports.
const fs = require('node:fs');
const path = require('node:path');
const { resolveProjectPath } = require('./runCommand');

const PLATFORMS = ['android', 'ios'];
const MAX_BYTECODE_SIZE_BYTES = 7_000_000;
const EXPORT_DIRECTORY = 'dist/phone';

function readBundle(platform) {
  const directory = resolveProjectPath(
    EXPORT_DIRECTORY,
    '_expo/static/js',
    platform,
  );
  const bytecodePath = path.join(
    directory,
    fs.readdirSync(directory).find(name => name.endsWith('.hbc')),
  );
  return {
    size: fs.statSync(bytecodePath).size,
    sourceMap: JSON.parse(fs.readFileSync(`${bytecodePath}.map`)),
  };
}

module.exports = {
  EXPORT_DIRECTORY,
  MAX_BYTECODE_SIZE_BYTES,
  PLATFORMS,
  readBundle,
};
