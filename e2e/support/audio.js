/** Reads and drives the preview's audio elements. */

const { expect } = require('@playwright/test');

const getActiveAudio = page => page.locator('audio[data-role=active]');

const getPositionSec = page =>
  getActiveAudio(page).evaluate(audio => audio.currentTime);

const getMediaSessionTitle = page =>
  page.evaluate(() => navigator.mediaSession.metadata?.title);

async function waitForPosition(page, positionSec) {
  await expect
    .poll(() => getPositionSec(page), { timeout: 40_000 })
    .toBeGreaterThan(positionSec);
}

async function seekBeforeEnd(page, remainingSec) {
  await getActiveAudio(page).evaluate((audio, sec) => {
    audio.currentTime = audio.duration - sec;
  }, remainingSec);
}

module.exports = {
  getActiveAudio,
  getMediaSessionTitle,
  getPositionSec,
  seekBeforeEnd,
  waitForPosition,
};
