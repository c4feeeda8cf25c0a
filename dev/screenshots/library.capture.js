const { openTab, signIn } = require('../../e2e/support/app');
const {
  dragPointer,
  getButton,
  getCenter,
} = require('../../e2e/support/player');
const { test } = require('./support/fixtures');
const {
  captureQueryStates,
  closeSheet,
  pressButton,
  pressFirstButton,
  scrollList,
  waitForText,
} = require('./support/steps');

const PLAYLIST_ROW = /^Morning puja,/;
const LONG_PLAYLIST_NAME = 'வெள்ளிக்கிழமை மாலை விளக்கு பூஜை பாடல்கள் மற்றும் கீர்த்தனை';

test('library and playlist', async ({ seededApp: page, capture }) => {
  await openTab(page, 'Library');
  await pressButton(page, PLAYLIST_ROW);
  await pressButton(page, 'Play all');
  await capture('playlist');
  await scrollList(page, 400);
  await capture('playlist-scrolled');
  await pressButton(page, 'More options for Morning puja');
  await capture('playlist-actions');
  await pressButton(page, 'Delete');
  await capture('playlist-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await capture('library');
  const rowCenter = await getCenter(getButton(page, PLAYLIST_ROW));
  await dragPointer(page, rowCenter, { x: -160, y: 0 });
  await page.mouse.up();
  await capture('library-swiped');
  await page.getByText('Rename').first().click();
  await page.getByLabel('Playlist name').fill('navratri');
  await pressButton(page, 'Save');
  await capture('playlist-rename-invalid');
});

test('favourites', async ({ seededApp: page, capture }) => {
  await openTab(page, 'Library');
  await pressButton(page, /^Favourites,/);
  await capture('favourites');
  await pressFirstButton(page, /^More options for/);
  await pressButton(page, 'Add to playlist');
  await capture('add-to-playlist');
  await pressButton(page, 'New playlist');
  await capture('playlist-name');
});

test('empty library', async ({ app: page, capture }) => {
  await openTab(page, 'Library');
  await capture('library-empty');
  await pressButton(page, /^Favourites,/);
  await capture('favourites-empty');
  await pressButton(page, 'Back');
  await page.context().setOffline(true);
  await pressButton(page, 'New playlist');
  await page.getByLabel('Playlist name').fill(LONG_PLAYLIST_NAME);
  await pressButton(page, 'Create');
  await capture('library-offline');
  await pressButton(page, new RegExp(`^${LONG_PLAYLIST_NAME},`));
  await capture('playlist-empty-tamil');
  await pressButton(page, /^More options for/);
  await pressButton(page, 'Delete');
  await capture('playlist-delete-tamil');
  await closeSheet(page);
  await pressButton(page, 'Back');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Sign out');
  await capture('settings-sign-out-unsynced');
});

test('library states', async ({ page, api, listener, capture }) => {
  const playlist = await api('POST', '/me/playlists', { name: 'Aarti' });
  await captureQueryStates(
    { page, capture },
    'library',
    /^\/me\/playlists$/,
    async () => {
      await signIn(page, listener);
      await openTab(page, 'Library');
    },
  );
  await pressButton(page, /^Aarti,/);
  await waitForText(page, 'No songs yet');
  await api('DELETE', `/me/playlists/${playlist.id}`);
  await waitForText(page, 'This playlist has been deleted');
  await capture('playlist-deleted');
});
