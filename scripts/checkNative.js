// Checks what can be checked of the phone builds without Gradle or Xcode.
const {
  EXPORT_DIRECTORY,
  MAX_BYTECODE_SIZE_BYTES,
  PLATFORMS,
  readBundle,
} = require('./phoneBundles');
const { runCommand } = require('./runCommand');

const DEVELOPMENT_SOURCE_PATTERN =
  /^\/?(dev|__tests__|e2e|node_modules\/react-native-web)\//;

function listBundleProblems(platform) {
  const { size, sourceMap } = readBundle(platform);
  const { sources } = sourceMap;
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode from ${sources.length} modules`,
  );

  const problems = sources
    .filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map(source => `contains development code: ${source}`);
  // If the source map named files differently, the filter above would pass without checking anything.
  if (!sources.includes('/src/App.jsx')) {
    problems.push('has a source map that does not list /src/App.jsx');
  }
  if (size > MAX_BYTECODE_SIZE_BYTES) {
    problems.push(`is ${size} bytes, over ${MAX_BYTECODE_SIZE_BYTES}`);
  }
  return problems.map(problem => `The ${platform} bundle ${problem}`);
}

runCommand('npx', ['expo-modules-autolinking', 'verify']);
runCommand('node', [
  'node_modules/react-native/scripts/generate-codegen-artifacts.js',
  '--path=.',
  '--targetPlatform=all',
  '--outputPath=dist/codegen',
]);
runCommand('npx', [
  'expo',
  'export',
  ...PLATFORMS.map(platform => `--platform=${platform}`),
  '--source-maps',
  `--output-dir=${EXPORT_DIRECTORY}`,
]);

for (const problem of PLATFORMS.flatMap(listBundleProblems)) {
  console.error(problem);
  process.exitCode = 1;
}
