const { spawnSync } = require('node:child_process');

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumPath() {
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    spawnSync('which', PROGRAM_NAMES, { encoding: 'utf8' }).stdout.split(
      '\n',
    )[0];
  if (!chromiumPath) {
    throw new Error(
      'Chromium is not on PATH. Install it or set CHROMIUM_PATH.',
    );
  }
  return chromiumPath;
}

/** Returns Playwright's launch options for the installed Chromium. */
function buildLaunchOptions() {
  return {
    executablePath: findChromiumPath(),
    args: ['--autoplay-policy=no-user-gesture-required', '--disable-quic'],
  };
}

module.exports = { buildLaunchOptions };
