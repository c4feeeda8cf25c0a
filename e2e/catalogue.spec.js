const { openTab } = require('./support/app');
const { expect, test } = require('./support/fixtures');
const { findSeededSong, getButton, openPlayer } = require('./support/player');

const SEARCH_DEBOUNCE_MS = 300;
const SIX_TRACK_ALBUM_TITLE = 'Narsinh Mehta Prabhatiya';

async function openAlbum(app, title) {
  await openTab(app, 'Search');
  await app.getByRole('searchbox').fill(title);
  await app.getByRole('tab', { name: /^Albums/ }).click();
  await app.getByRole('button', { name: title }).first().click();
  await expect(app.getByRole('heading', { name: title })).toBeVisible();
}

test('Acceptance check 3: Search', async ({ app }) => {
  const sentQueries = [];
  app.on('request', request => {
    const url = new URL(request.url());
    if (request.method() === 'GET' && url.pathname === '/search') {
      sentQueries.push(url.searchParams.get('q'));
    }
  });
  await app.clock.install();
  await openTab(app, 'Search');

  await app.getByRole('searchbox').pressSequentially('r');
  await app.clock.runFor(2 * SEARCH_DEBOUNCE_MS);
  await app.getByRole('searchbox').pressSequentially('a');

  await expect(
    app.getByRole('tab', { name: /^(Songs|Albums|Movies) \d+$/ }),
  ).toHaveCount(3);
  await expect(app.getByRole('button', { name: /Best match$/ })).toBeVisible();
  expect(sentQueries).toEqual(['ra']);
});

test('Acceptance check 4: Play selected', async ({ app, api }) => {
  const { albumId } = await findSeededSong(api, 'Vaishnav Jan To', 'gu');
  const { items: tracks } = await api('GET', `/albums/${albumId}/songs`);
  expect(tracks).toHaveLength(6);
  await openAlbum(app, SIX_TRACK_ALBUM_TITLE);

  await app
    .getByRole('checkbox', { name: `Select ${tracks[3].title}` })
    .click();
  await app
    .getByRole('checkbox', { name: `Select ${tracks[1].title}` })
    .click();
  await getButton(app, 'Play selected (2)').click();

  await openPlayer(app);
  await getButton(app, 'Queue').click();
  await expect(app.getByText(/^2 songs/)).toBeVisible();
  await expect(
    app.getByRole('button', {
      name: /^(?!More options|Open player).+, (Playing|.+ · Gujarati)$/,
    }),
  ).toContainText([tracks[1].title, tracks[3].title]);
});

test('Acceptance check 9: Top Rated', async ({ app, api, stack }) => {
  const song = await findSeededSong(api, 'Raat Rahe', 'gu');
  expect(song).toMatchObject({ ratingCount: 4, averageRating: 5 });
  const topRatedResponse = app.waitForResponse(
    response =>
      response.url() === `${stack.apiUrl}/songs/top?limit=50` &&
      response.request().method() === 'GET',
  );

  await getButton(app, 'See all top rated songs').click();

  const { items } = await (await topRatedResponse).json();
  await expect(
    getButton(app, `More options for ${items[0].title}`),
  ).toBeVisible();
  expect(items.map(item => item.id)).not.toContain(song.id);
  await expect(
    app.getByRole('button', { name: /out of 5, [1-4] ratings?$/ }),
  ).toHaveCount(0);
});

test('search finds a song typed in another script', async ({ app }) => {
  await openTab(app, 'Search');

  await app.getByRole('searchbox').fill('హనుమాన్ చాలీసా');

  await expect(
    app.getByRole('button', { name: /^Hanuman Chalisa,.*Best match$/ }),
  ).toBeVisible();
});

test('a withdrawn track cannot be selected', async ({ app }) => {
  await openAlbum(app, 'Aarasur Ni Rani');

  await expect(
    app.getByRole('button', { name: /No longer available$/ }),
  ).toBeDisabled();
  await expect(app.getByRole('checkbox', { disabled: true })).toHaveCount(1);
});

test('the carousel moves to its next page from its button', async ({ app }) => {
  const firstCard = app.getByRole('button', { name: /, Album · / });
  const firstCardLabel = await firstCard.getAttribute('aria-label');

  await getButton(app, 'Next albums and movies').click();

  await expect(firstCard).not.toHaveAttribute('aria-label', firstCardLabel);
  await expect(getButton(app, 'Previous albums and movies')).toBeEnabled();
});

test('Home shows its cached songs after a reload without the server', async ({
  app,
  stack,
}) => {
  const newSongs = app
    .getByRole('group', { name: 'Newly added' })
    .getByRole('button');
  const firstSongLabel = await newSongs.first().getAttribute('aria-label');
  // The API's origin can also serve the preview, whose own files must still load.
  await app.route(`${stack.apiUrl}/**`, route =>
    route.request().resourceType() === 'xhr' ? route.abort() : route.continue(),
  );

  await app.reload();

  await expect(newSongs.first()).toHaveAttribute('aria-label', firstSongLabel);
});
