/** Steps in the operator console. */

const { execFileSync } = require('node:child_process');

const { expect } = require('@playwright/test');

const { operator } = require('../../dev/testLogins.json');

const LAPTOP_VIEWPORT = { width: 1280, height: 800 };

async function signInToConsole(page, stack) {
  await page.goto(`${stack.apiUrl}/console/`);
  await page.getByLabel('Email').fill(operator.email);
  await page.getByLabel('Password').fill(operator.password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible();
}

async function openSection(page, name) {
  await page
    .getByRole('navigation', { name: 'Console' })
    .getByRole('link', { name })
    .click();
  await page.waitForLoadState();
}

/** Returns an untagged MP3 tone for `setInputFiles`. */
function buildAudioFile(name, { durationSec = 30 } = {}) {
  const source = `sine=frequency=440:duration=${durationSec}`;
  const ffmpegArguments = [
    '-v',
    'error',
    '-f',
    'lavfi',
    '-i',
    source,
    '-f',
    'mp3',
    'pipe:1',
  ];
  return {
    name,
    mimeType: 'audio/mpeg',
    buffer: execFileSync('ffmpeg', ffmpegArguments),
  };
}

module.exports = {
  LAPTOP_VIEWPORT,
  buildAudioFile,
  openSection,
  signInToConsole,
};
