const { spawnSync } = require('node:child_process');

const { PYTHON_PATH } = require('./environment');

const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install --no-deps -r server/requirements-dev.txt';

function canRun(program, ...programArguments) {
  return spawnSync(program, programArguments).status === 0;
}

/** Exits with one line that names the first missing program. */
function checkPrerequisites() {
  if (!canRun(PYTHON_PATH, '-c', 'import uvicorn')) {
    exitWithMessage(
      `The server's packages are missing. Run: ${INSTALL_COMMAND}`,
    );
  }
  if (!canRun('ffmpeg', '-version')) {
    exitWithMessage('ffmpeg is not on PATH. Install it, then try again.');
  }
}

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

module.exports = { checkPrerequisites, exitWithMessage };
