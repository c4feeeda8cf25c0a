/** `npm run dev`: prepares the database, then runs the API, the worker, a mail inbox and Metro. */

const { spawnSync } = require('node:child_process');

const concurrently = require('concurrently');

const testLogins = require('../testLogins.json');
const {
  PORTS,
  PROJECT_DIRECTORY,
  PYTHON_PATH,
  buildInboxArguments,
  buildServerEnvironment,
} = require('./environment');
const { isPortOpen, waitForPort } = require('./ports');
const { checkPrerequisites, exitWithMessage } = require('./prerequisites');

const PYTHON_COMMAND = 'server/.venv/bin/python';

async function checkPortsAreFree() {
  for (const [name, port] of Object.entries(PORTS)) {
    if (await isPortOpen(port)) {
      exitWithMessage(`Port ${port} (${name}) is in use. Stop what uses it.`);
    }
  }
}

function runSetupStep(env, ...moduleArguments) {
  const { status } = spawnSync(PYTHON_PATH, ['-m', ...moduleArguments], {
    env,
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

function startProcesses(env) {
  return concurrently(
    [
      {
        name: 'api',
        // A phone reaches the API over the LAN, as it does Metro.
        command: `${PYTHON_COMMAND} -m dev.server serve --host 0.0.0.0 --port ${PORTS.api} --reload`,
        env,
      },
      {
        name: 'worker',
        command: `${PYTHON_COMMAND} -m manjira run-worker --concurrency 2`,
        env,
      },
      {
        name: 'inbox',
        command: `maildev ${buildInboxArguments(PORTS.smtp, PORTS.inbox).join(' ')}`,
      },
      {
        name: 'metro',
        command: `expo start --port ${PORTS.metro}`,
        env: {
          EXPO_NO_TELEMETRY: '1',
          EXPO_OFFLINE: '1',
          EXPO_PUBLIC_FOLDER: 'dev/preview/public',
          EXPO_UNSTABLE_HEADLESS: '1',
        },
      },
    ],
    { cwd: PROJECT_DIRECTORY, killOthersOn: ['failure', 'success'] },
  );
}

function printAddresses() {
  const { listener, operator } = testLogins;
  console.log(`
Manjira is running. Ctrl-C stops it.

  App preview  http://localhost:${PORTS.metro}          ${listener.email} / ${listener.password}
  Console      http://localhost:${PORTS.api}/console  ${operator.email} / ${operator.password}
  API          http://localhost:${PORTS.api}
  Mail inbox   http://localhost:${PORTS.inbox}
`);
}

async function main() {
  checkPrerequisites();
  await checkPortsAreFree();
  const env = buildServerEnvironment();
  runSetupStep(env, 'dev.server', 'check-redis');
  runSetupStep(env, 'dev.server', 'prepare-database');
  runSetupStep(env, 'dev.seed');

  const { result } = startProcesses(env);
  result.then(
    () => process.exit(0),
    () => process.exit(1),
  );
  await Promise.all(Object.values(PORTS).map(port => waitForPort(port)));
  printAddresses();
}

main();
