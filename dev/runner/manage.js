/** `npm run manage -- COMMAND`: runs `python -m manjira` against the development database. */

const { spawnSync } = require('node:child_process');

const { PYTHON_PATH, buildServerEnvironment } = require('./environment');
const { checkPrerequisites } = require('./prerequisites');

checkPrerequisites();
const { status } = spawnSync(
  PYTHON_PATH,
  ['-m', 'manjira', ...process.argv.slice(2)],
  // INIT_CWD is where npm was called, so relative paths mean what the caller expects.
  {
    cwd: process.env.INIT_CWD,
    env: buildServerEnvironment(),
    stdio: 'inherit',
  },
);
process.exit(status ?? 1);
