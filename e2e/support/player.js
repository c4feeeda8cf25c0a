/** Steps on the player's screens. */

const { expect } = require('@playwright/test');

const { openTab } = require('./app');

const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });

async function searchCatalogue(page, query) {
  await openTab(page, 'Search');
  await page.getByRole('searchbox').fill(query);
}

async function openPlayer(page) {
  await page.getByRole('button', { name: /^Open player/ }).click();
  await expect(getButton(page, 'Queue')).toBeVisible();
}

async function openAlbum(page, albumTitle) {
  await searchCatalogue(page, albumTitle);
  await page.getByRole('tab', { name: /^Albums/ }).click();
  await page.getByRole('button', { name: albumTitle }).first().click();
  await getButton(page, 'Play all').waitFor();
}

/** Plays an album from its first song and opens Now Playing. */
async function playAlbum(page, albumTitle) {
  await openAlbum(page, albumTitle);
  await getButton(page, 'Play all').click();
  await openPlayer(page);
}

async function openSongLink(page, songId) {
  await page.goto(`?link=manjira://songs/${songId}`);
}

/** Plays one song through its shared link, which ends on Now Playing. */
async function playSong(page, songId) {
  await openSongLink(page, songId);
  await getButton(page, 'Add to queue').waitFor();
  await getButton(page, 'Play').last().click();
  await expect(getButton(page, 'Queue')).toBeVisible();
}

/** The seed's showcase recording of a title is its newest one in `language`. */
async function findSeededSong(api, title, language) {
  const { songs } = await api('GET', `/search?q=${encodeURIComponent(title)}`);
  return songs
    .filter(song => song.title.startsWith(title) && song.language === language)
    .sort((a, b) => b.addedAt.localeCompare(a.addedAt))[0];
}

/** Presses at `from`, moves by `offset` in small steps and leaves the pointer down. */
async function dragPointer(page, from, offset) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x + offset.x, from.y + offset.y, { steps: 25 });
}

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drags a row of the reorderable song list inside the locator `list` to an earlier index. */
async function dragRowUp(list, fromIndex, toIndex) {
  const { mouse } = list.page();
  const getHandle = index => list.getByTestId('drag-handle').nth(index);
  await getHandle(fromIndex).hover();
  const to = await getCenter(getHandle(toIndex));
  await mouse.down();
  await list.getByTestId('dragged-row').waitFor();
  await mouse.move(to.x, to.y, { steps: 25 });
  // The drop index is set once the row at toIndex has moved aside.
  await expect
    .poll(async () => (await getCenter(getHandle(toIndex))).y)
    .toBeGreaterThan(to.y + 1);
  await mouse.up();
}

module.exports = {
  dragPointer,
  dragRowUp,
  findSeededSong,
  getButton,
  getCenter,
  openAlbum,
  openPlayer,
  openSongLink,
  playAlbum,
  playSong,
};
