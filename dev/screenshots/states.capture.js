/** Loading, error, empty and offline states that the other captures do not pass through. */

const { openTab, signIn } = require('../../e2e/support/app');
const {
  findSeededSong,
  getButton,
  openSongLink,
  playAlbum,
} = require('../../e2e/support/player');
const { seededListener, test } = require('./support/fixtures');
const {
  captureQueryStates,
  holdRequests,
  pressButton,
  pressFirstButton,
  selectRadio,
  selectTab,
  waitForText,
} = require('./support/steps');

test('playlist states', async ({ page, capture }) => {
  await captureQueryStates(
    { page, capture },
    'playlist',
    /^\/me\/playlists\/./,
    async () => {
      await signIn(page, seededListener);
      await openTab(page, 'Library');
      await pressButton(page, /^Navratri,/);
    },
  );
});

test('favourites states', async ({ page, capture }) => {
  await captureQueryStates(
    { page, capture },
    'favourites',
    /^\/me\/favourites$/,
    async () => {
      await signIn(page, seededListener);
      await openTab(page, 'Library');
      await pressButton(page, /^Favourites/);
    },
  );
});

test('deity and singer states', async ({ seededApp: page, capture }) => {
  await openTab(page, 'Browse');
  await selectTab(page, 'By Deity');
  await captureQueryStates(
    { page, capture },
    'deity',
    /^\/(songs|deities\/.+)$/,
    () => pressButton(page, /^Ganesh/),
  );
  await pressFirstButton(page, /^More options for/);
  await captureQueryStates({ page, capture }, 'singer', /^\/songs$/, () =>
    pressButton(page, 'Go to singer'),
  );
});

test('song link states', async ({ seededApp: page, api, capture }) => {
  const song = await findSeededSong(api, 'Bhaye Pragat', 'hi');
  await captureQueryStates(
    { page, capture },
    'song-link',
    new RegExp(`^/songs/${song.id}$`),
    () => openSongLink(page, song.id),
  );
});

test('empty catalogue', async ({ seededApp: page, capture }) => {
  await waitForText(page, 'See all');
  await page.route(
    url => ['/songs/top', '/albums'].includes(url.pathname),
    async route =>
      route.fulfill({
        response: await route.fetch(),
        json: { items: [], nextCursor: null },
      }),
  );
  await pressButton(page, 'See all top rated songs');
  await waitForText(page, 'No top rated songs yet');
  await capture('top-rated-empty');
  await openTab(page, 'Browse');
  await selectRadio(page, 'Marathi');
  await waitForText(page, 'Nothing in Marathi yet');
  await capture('browse-empty');
});

test('offline screens', async ({ seededApp: page, capture }) => {
  await playAlbum(page, 'Sankat Mochan');
  await page.context().setOffline(true);
  await pressButton(page, 'Related videos');
  await capture('videos-offline');
  await pressButton(page, 'Close');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await page.getByRole('searchbox').fill('meera');
  await waitForText(page, 'as soon as');
  await capture('search-offline');
});

test('failed stream', async ({ seededApp: page, capture }) => {
  const { failRequests } = await holdRequests(page, /\/stream$/);
  failRequests();
  await playAlbum(page, 'Narsinh Mehta Prabhatiya');
  await capture('player-stream-failed', async () => {
    await pressButton(page, 'Play');
    await getButton(page, 'Report problem').waitFor();
  });
});
