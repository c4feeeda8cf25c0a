/** A seeded server on its own database and ports, for tests, screenshots and benchmarks. */

const { execFile, spawn } = require('node:child_process');
const { randomBytes } = require('node:crypto');
const { once } = require('node:events');
const os = require('node:os');
const path = require('node:path');
const { promisify } = require('node:util');

const {
  DATA_DIRECTORY,
  PROJECT_DIRECTORY,
  PYTHON_PATH,
  buildInboxArguments,
  buildServerEnvironment,
} = require('./environment');
const { findFreePort, waitForPort } = require('./ports');

const MIN_SONG_COUNT = 400;
const INBOX_PATH = path.join(PROJECT_DIRECTORY, 'node_modules/.bin/maildev');

/** Runs `python -m ...moduleArguments`, and rejects with its output if it fails. */
function runPythonModule(env, ...moduleArguments) {
  return promisify(execFile)(PYTHON_PATH, ['-m', ...moduleArguments], { env });
}

function buildStackEnvironment(ports) {
  const env = buildServerEnvironment();
  const databaseUrl = new URL(env.DATABASE_URL);
  databaseUrl.pathname = `/manjira_test_${randomBytes(6).toString('hex')}`;
  return {
    ...env,
    DATABASE_URL: databaseUrl.href,
    REDIS_URL: `redis://127.0.0.1:${ports.redis}/0`,
    // Media is addressed by content, so keeping it between runs only saves encoding time.
    MEDIA_DIRECTORY: path.join(DATA_DIRECTORY, 'test-media'),
    PUBLIC_URL: `http://127.0.0.1:${ports.api}`,
    SMTP_URL: `smtp://127.0.0.1:${ports.smtp}`,
  };
}

function startProcesses(env, ports) {
  return [
    [
      'redis-server',
      ['--bind', '127.0.0.1', '--port', ports.redis, '--save', ''],
    ],
    [INBOX_PATH, buildInboxArguments(ports.smtp, ports.inbox)],
    [PYTHON_PATH, ['-m', 'dev.server', 'serve', '--port', ports.api]],
    [PYTHON_PATH, ['-m', 'manjira', 'run-worker', '--concurrency', 2]],
  ].map(([program, programArguments]) =>
    spawn(program, programArguments, {
      cwd: os.tmpdir(),
      env,
      stdio: ['ignore', 'ignore', 'inherit'],
    }),
  );
}

async function stopProcess(child) {
  if (child.exitCode === null && child.signalCode === null) {
    child.kill();
    await once(child, 'exit');
  }
}

/** Serves the preview from dist/preview, which `npm run preview:build` writes. */
async function startPrivateStack({ songCount = MIN_SONG_COUNT } = {}) {
  const [api, redis, smtp, inbox] = await Promise.all(
    Array.from({ length: 4 }, findFreePort),
  );
  const ports = { api, redis, smtp, inbox };
  const env = buildStackEnvironment(ports);
  let processes = [];

  async function stop() {
    for (const child of processes.toReversed()) {
      await stopProcess(child);
    }
    await runPythonModule(env, 'dev.server', 'drop-database');
  }

  await runPythonModule(env, 'dev.server', 'prepare-database');
  try {
    await runPythonModule(env, 'dev.seed', '--song-count', String(songCount));
    processes = startProcesses(env, ports);
    await Promise.all(Object.values(ports).map(port => waitForPort(port)));
  } catch (error) {
    await stop();
    throw error;
  }

  return {
    apiUrl: env.PUBLIC_URL,
    previewUrl: `${env.PUBLIC_URL}/preview/`,
    inboxUrl: `http://127.0.0.1:${ports.inbox}`,
    env,
    stop,
  };
}

module.exports = { runPythonModule, startPrivateStack };
