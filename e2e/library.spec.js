const { openTab, signIn } = require('./support/app');
const { expect, test } = require('./support/fixtures');
const {
  dragPointer,
  dragRowUp,
  getButton,
  getCenter,
} = require('./support/player');

async function listNewestSongs(api, limit) {
  return (await api('GET', `/songs?limit=${limit}`)).items;
}

async function createPlaylist(api, name, songs) {
  const playlist = await api('POST', '/me/playlists', { name });
  const songIds = songs.map(song => song.id);
  await api('POST', `/me/playlists/${playlist.id}/songs`, { songIds });
  return playlist;
}

async function fetchPlaylistTitles(api, playlist) {
  const { songs } = await api('GET', `/me/playlists/${playlist.id}`);
  return getTitles(songs);
}

const getTitles = songs => songs.map(song => song.title);
const getRow = (page, name) =>
  page.getByRole('button', { name: new RegExp(`^${name},`) });

async function openLibraryItem(page, name) {
  await openTab(page, 'Library');
  await getRow(page, name).click();
}

/** Returns the titles of the song rows on screen, top to bottom. */
function readRowTitles(page, songs) {
  return page.getByRole('button', { name: /^More options for/ }).evaluateAll(
    (buttons, titles) =>
      buttons
        .toSorted(
          (a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y,
        )
        .map(button => button.ariaLabel.replace('More options for ', ''))
        .filter(title => titles.includes(title)),
    getTitles(songs),
  );
}

async function chooseSongAction(page, song, action) {
  await getButton(page, `More options for ${song.title}`).click();
  await page.getByRole('dialog').getByRole('button', { name: action }).click();
}

async function signInOnSecondDevice(browser, listener) {
  const page = await (await browser.newContext()).newPage();
  await signIn(page, listener);
  return page;
}

test('Acceptance check 6: Cross-device sync', async ({
  app,
  api,
  browser,
  listener,
}) => {
  const songs = await listNewestSongs(api, 3);
  const [first, second, third] = songs;
  for (const song of songs) {
    await api('PUT', `/me/favourites/${song.id}`);
  }
  await openLibraryItem(app, 'Favourites');
  await chooseSongAction(app, second, 'Add to playlist');
  await app
    .getByRole('dialog')
    .getByRole('button', { name: 'New playlist' })
    .click();
  await app.getByLabel('Playlist name').fill('Morning puja');
  await getButton(app, 'Create and add').click();
  for (const song of [third, first]) {
    await chooseSongAction(app, song, 'Add to playlist');
    await getRow(app.getByRole('dialog'), 'Morning puja').click();
  }

  const deviceB = await signInOnSecondDevice(browser, listener);

  await openLibraryItem(deviceB, 'Morning puja');
  await expect
    .poll(() => readRowTitles(deviceB, songs))
    .toEqual(getTitles([second, third, first]));
  await getButton(deviceB, 'Back').click();
  await getRow(deviceB, 'Favourites').click();
  await expect
    .poll(() => readRowTitles(deviceB, songs))
    .toEqual(getTitles([third, second, first]));
});

test('Acceptance check 10: Offline playlist change', async ({
  app,
  api,
  browser,
  listener,
}) => {
  const [first, second] = await listNewestSongs(api, 2);
  const playlist = await createPlaylist(api, 'Aarti', [first]);
  await api('PUT', `/me/favourites/${second.id}`);
  const deviceB = await signInOnSecondDevice(browser, listener);
  await openLibraryItem(deviceB, 'Aarti');
  await openTab(app, 'Library');
  await getRow(app, 'Aarti').waitFor();
  await getButton(app, 'Favourites, 1 song').click();
  await app.context().setOffline(true);
  await chooseSongAction(app, second, 'Add to playlist');
  await getRow(app.getByRole('dialog'), 'Aarti').click();
  await expect(app.getByText('1 change will sync later').last()).toBeVisible();

  await app.context().setOffline(false);

  await expect
    .poll(() => fetchPlaylistTitles(api, playlist))
    .toEqual(getTitles([first, second]));
  await expect(getRow(deviceB, second.title)).toBeVisible();
  await app.context().setOffline(true);
  await expect(app.getByText("Showing what's saved").last()).toBeVisible();
});

test('dragging a song reorders the playlist on the server', async ({
  app,
  api,
}) => {
  const [first, second, third] = await listNewestSongs(api, 3);
  const playlist = await createPlaylist(api, 'Aarti', [first, second, third]);
  await openLibraryItem(app, 'Aarti');

  await dragRowUp(app.locator('body'), 2, 0);

  await expect
    .poll(() => fetchPlaylistTitles(api, playlist))
    .toEqual(getTitles([third, first, second]));
});

test('swiping a playlist offers to rename it', async ({ app, api }) => {
  await createPlaylist(api, 'Aarti', await listNewestSongs(api, 1));
  await openTab(app, 'Library');
  await getRow(app, 'Aarti').hover();

  await dragPointer(app, await getCenter(getRow(app, 'Aarti')), {
    x: -160,
    y: 0,
  });
  await app.mouse.up();
  await app.getByText('Rename').click();

  await expect(app.getByLabel('Playlist name')).toHaveValue('Aarti');
});
