/** Paths, ports and the server's environment in development. */

const { randomBytes } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const DATA_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/.data');
const PYTHON_PATH = path.join(PROJECT_DIRECTORY, 'server/.venv/bin/python');

const PORTS = { api: 8000, metro: 8081, smtp: 1025, inbox: 1080 };

/** The key is random for each checkout, because the development API listens on the LAN. */
function loadSecretKey() {
  const keyPath = path.join(DATA_DIRECTORY, 'secret-key');
  if (!fs.existsSync(keyPath)) {
    fs.mkdirSync(DATA_DIRECTORY, { recursive: true });
    fs.writeFileSync(keyPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return fs.readFileSync(keyPath, 'utf8');
}

/** Returns the development defaults, overridden by the variables that are already set. */
function buildServerEnvironment() {
  return {
    DATABASE_URL: 'postgresql:///manjira_dev',
    REDIS_URL: 'redis://127.0.0.1:6379/0',
    SECRET_KEY: loadSecretKey(),
    MEDIA_DIRECTORY: path.join(DATA_DIRECTORY, 'media'),
    PUBLIC_URL: `http://localhost:${PORTS.api}`,
    SMTP_URL: `smtp://127.0.0.1:${PORTS.smtp}`,
    MAIL_FROM: 'Manjira <no-reply@example.com>',
    ...process.env,
    PYTHONPATH: [
      path.join(PROJECT_DIRECTORY, 'server'),
      PROJECT_DIRECTORY,
    ].join(path.delimiter),
    PYTHONUNBUFFERED: '1',
  };
}

function buildInboxArguments(smtpPort, webPort) {
  return `--silent --ip 127.0.0.1 --smtp ${smtpPort} --web-ip 127.0.0.1 --web ${webPort}`.split(
    ' ',
  );
}

module.exports = {
  DATA_DIRECTORY,
  PORTS,
  PROJECT_DIRECTORY,
  PYTHON_PATH,
  buildInboxArguments,
  buildServerEnvironment,
};
