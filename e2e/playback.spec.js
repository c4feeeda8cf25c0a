const {
  getActiveAudio,
  getMediaSessionTitle,
  getPositionSec,
  seekBeforeEnd,
  waitForPosition,
} = require('./support/audio');
const { expect, test: baseTest } = require('./support/fixtures');
const { getButton, openPlayer } = require('./support/player');

/** Ten seconds at 128 kbps. */
const FIRST_RANGE = 'bytes=0-159999';

const test = baseTest.extend({
  /** The first songs of Home's "Newly added". */
  songs: async ({ api }, provide) =>
    provide((await api('GET', '/songs?sort=added&limit=2')).items),
});

const tapSong = (page, song) =>
  page
    .getByRole('button', { name: `${song.title},` })
    .first()
    .click();

const getMiniPlayer = page =>
  page.getByRole('button', { name: /^Open player/ });

async function startSong(page, song) {
  await tapSong(page, song);
  await waitForPosition(page, 0.5);
}

/**
 * Lets only the start of a stream through, as on a network about to drop.
 * Chromium's offline mode alone lets a response in flight run to its end.
 */
function limitStreamToFirstRange(page) {
  return page.route('**/stream?*', async route => {
    if (route.request().headers().range === 'bytes=0-') {
      const response = await route.fetch({ headers: { range: FIRST_RANGE } });
      await route.fulfill({ response });
    } else {
      await route.abort('internetdisconnected');
    }
  });
}

test('tapping a song streams it from the server', async ({ app, songs }) => {
  const streamResponse = app.waitForResponse(`**/${songs[0].id}/stream?*`);

  await tapSong(app, songs[0]);

  expect((await streamResponse).status()).toBe(206);
  await waitForPosition(app, 2);
  await expect(getButton(app, 'Pause')).toBeVisible();
});

test('the next song is pre-buffered and follows by itself', async ({
  app,
  songs,
}) => {
  await startSong(app, songs[0]);

  await seekBeforeEnd(app, 19);
  await expect(app.locator('audio[data-role=next]')).toHaveAttribute(
    'data-url',
    new RegExp(songs[1].id),
  );
  await seekBeforeEnd(app, 1);

  await expect(getMiniPlayer(app)).toContainText(songs[1].title);
  await waitForPosition(app, 1);
  expect(await getMediaSessionTitle(app)).toBe(songs[1].title);
});

test('a network cut in the middle of a song resumes at the same position', async ({
  app,
  songs,
}) => {
  await limitStreamToFirstRange(app);
  await startSong(app, songs[0]);

  await app.context().setOffline(true);
  await expect(getMiniPlayer(app)).toContainText('No connection', {
    timeout: 40_000,
  });
  const stalledSec = await getPositionSec(app);
  const stalledAudio = await getActiveAudio(app).elementHandle();
  await app.unrouteAll();
  await app.context().setOffline(false);

  await app.waitForFunction(audio => !audio.isConnected, stalledAudio);
  await waitForPosition(app, stalledSec + 1);
  const resumedSec = await getActiveAudio(app).evaluate(audio =>
    audio.played.start(0),
  );
  expect(stalledSec).toBeGreaterThan(2);
  expect(Math.abs(resumedSec - stalledSec)).toBeLessThan(1);
  expect(await getMediaSessionTitle(app)).toBe(songs[0].title);
});

test('a stream that keeps failing is skipped, with "Report problem"', async ({
  app,
  songs,
}) => {
  await app.route(`**/${songs[0].id}/stream?*`, route => route.abort());

  await tapSong(app, songs[0]);

  await expect(getButton(app, 'Report problem')).toBeVisible();
  await expect(getMiniPlayer(app)).toContainText(songs[1].title);
  await waitForPosition(app, 0.5);
});

test('a relaunch restores the song paused, and play continues it', async ({
  app,
  songs,
}) => {
  await startSong(app, songs[0]);
  await waitForPosition(app, 3);
  await getButton(app, 'Pause').click();

  await app.reload();
  await expect(getMiniPlayer(app)).toContainText(songs[0].title);
  await expect(getActiveAudio(app)).toHaveCount(0);
  await getButton(app, 'Play').last().click();

  await waitForPosition(app, 4);
  expect(
    await getActiveAudio(app).evaluate(audio => audio.played.start(0)),
  ).toBeGreaterThan(2);
});

test('a repeat count plays the song again without loading it again', async ({
  app,
  songs,
}) => {
  await startSong(app, songs[0]);
  const firstAudio = await getActiveAudio(app).elementHandle();
  await openPlayer(app);
  await app.getByRole('button', { name: /^Repeat:/ }).click();
  await app.getByLabel('3 times', { exact: true }).click();
  await getButton(app, 'Start counting').click();

  await seekBeforeEnd(app, 1);

  await expect(getButton(app, 'Repeat: 2 of 3')).toBeVisible();
  await waitForPosition(app, 1);
  expect(await firstAudio.getAttribute('data-role')).toBe('active');
  expect(await firstAudio.evaluate(audio => audio.paused)).toBe(false);
});
