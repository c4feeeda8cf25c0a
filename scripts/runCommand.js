const { execFileSync } = require('node:child_process');
const path = require('node:path');

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

/** Runs a program to completion from the project root, and throws if it fails. */
function runCommand(program, programArguments, options = {}) {
  return execFileSync(program, programArguments, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    stdio: 'inherit',
    maxBuffer: Infinity,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    ...options,
  });
}

/** Runs a program like `runCommand`, and returns its standard output. */
function captureCommand(program, programArguments, options = {}) {
  return runCommand(program, programArguments, {
    stdio: ['ignore', 'pipe', 'inherit'],
    ...options,
  });
}

const resolveProjectPath = (...segments) =>
  path.join(PROJECT_DIRECTORY, ...segments);

module.exports = { captureCommand, resolveProjectPath, runCommand };
