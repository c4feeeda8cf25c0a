const { randomInt } = require('node:crypto');

const { openTab } = require('./support/app');
const { waitForPosition } = require('./support/audio');
const {
  LAPTOP_VIEWPORT,
  buildAudioFile,
  openSection,
  signInToConsole,
} = require('./support/console');
const fixtures = require('./support/fixtures');
const { getButton, openPlayer } = require('./support/player');

const { expect } = fixtures;
const ENCODING_TIMEOUT_MS = 60_000;

const test = fixtures.catalogueEditingTest.extend({
  /** The console, signed in, in its own browser context. A script or policy error fails the test. */
  operator: async ({ browser, stack }, provide) => {
    const page = await browser.newPage({ viewport: LAPTOP_VIEWPORT });
    const errors = [];
    page.on('pageerror', error => errors.push(error));
    page.on('console', message => {
      if (message.text().includes('Content Security Policy')) {
        errors.push(message.text());
      }
    });
    await signInToConsole(page, stack);
    await provide(page);
    await page.close();
    expect(errors).toEqual([]);
  },
});

// One worker runs them all, so that the server starts once.
test.describe.configure({ mode: 'default' });

/** Returns a title that search cannot confuse with a seeded one or another test's. */
function buildUniqueTitle() {
  const syllables = ['ka', 'mo', 'li', 'ru', 'pe', 'na', 'to', 'gi'];
  const parts = Array.from(
    { length: 6 },
    () => syllables[randomInt(syllables.length)],
  );
  return `Raga Du${parts.join('')}`;
}

const getJobRow = (page, fileName) =>
  page.getByRole('listitem').filter({ hasText: fileName }).first();

async function uploadSongs(page, titles) {
  await page.getByLabel('Language', { exact: true }).selectOption('Sanskrit');
  await page
    .getByLabel('Drop audio files')
    .setInputFiles(titles.map(title => buildAudioFile(`${title}.mp3`)));
  for (const title of titles) {
    await expect(getJobRow(page, title)).toContainText('Added', {
      timeout: ENCODING_TIMEOUT_MS,
    });
  }
}

async function uploadAndOpenSong(page) {
  const title = buildUniqueTitle();
  await openSection(page, 'Uploads');
  await uploadSongs(page, [title]);
  await getJobRow(page, title).getByRole('link', { name: 'Open song' }).click();
  await page.waitForLoadState();
  return { title, id: page.url().split('/').pop() };
}

async function createAlbum(page) {
  const title = buildUniqueTitle();
  await openSection(page, 'Albums');
  await page.getByRole('link', { name: 'New album' }).click();
  await page.getByLabel('Title', { exact: true }).fill(title);
  await page.getByLabel('Language').selectOption('Sanskrit');
  await getButton(page, 'Create album').click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  return { title, id: page.url().split('/').pop() };
}

async function openReportSheet(page) {
  await getButton(page, 'More options').click();
  await getButton(page, 'Report problem').click();
}

test('an uploaded song is found, played, reported and resolved', async ({
  operator,
  app,
}) => {
  const { title } = await uploadAndOpenSong(operator);

  await openTab(app, 'Search');
  await app.getByRole('searchbox').fill(title);
  await app.getByRole('button', { name: title }).first().click();
  await waitForPosition(app, 0);
  await openPlayer(app);
  await getButton(app, 'Pause').last().click();
  await openReportSheet(app);
  await app.getByRole('radio', { name: 'Poor quality' }).click();
  await app.getByRole('textbox').last().fill('It is only one note.');
  await getButton(app, 'Send report').click();
  await expect(app.getByText('Report sent')).toBeVisible();
  await openReportSheet(app);
  await expect(app.getByText('Open', { exact: true })).toBeVisible();

  await openSection(operator, 'Reports');
  const group = operator.getByRole('region', { name: title });
  await expect(group).toContainText('It is only one note.');
  await getButton(group, 'Resolve').click();

  await expect(operator.getByText('1 report resolved')).toBeVisible();
  await expect(app.getByText('Resolved', { exact: true })).toBeVisible();
});

test('each file of a batch gets its own outcome', async ({ operator }) => {
  const title = buildUniqueTitle();
  await openSection(operator, 'Uploads');
  await operator
    .getByLabel('Language', { exact: true })
    .selectOption('Sanskrit');

  await operator.getByLabel('Drop audio files').setInputFiles([
    {
      name: `Damaged ${title}.mp3`,
      mimeType: 'audio/mpeg',
      buffer: Buffer.from('text'),
    },
    {
      name: 'Notes.txt',
      mimeType: 'text/plain',
      buffer: Buffer.from('text'),
    },
    buildAudioFile(`Whole ${title}.mp3`),
  ]);

  await expect(operator.getByText("Notes.txt: This isn't MP3")).toBeVisible();
  await expect(getJobRow(operator, `Whole ${title}`)).toContainText('Added', {
    timeout: ENCODING_TIMEOUT_MS,
  });
  await expect(getJobRow(operator, `Damaged ${title}`)).toContainText('Retry');
});

test('the arrows reorder an album for listeners', async ({ operator, api }) => {
  const album = await createAlbum(operator);
  const titles = [`Aarti ${album.title}`, `Bhajan ${album.title}`];
  await operator.getByRole('link', { name: 'Add songs' }).click();
  await operator.waitForLoadState();
  await uploadSongs(operator, titles);
  await operator.goBack();

  await getButton(operator, `Move ${titles[1]} up`).click();
  await getButton(operator, 'Save order').click();

  await expect(operator.getByText('Order saved')).toBeVisible();
  const { items } = await api('GET', `/albums/${album.id}/songs`);
  expect(items.map(song => song.title)).toEqual([titles[1], titles[0]]);
});

test('the picker chooses an album by search', async ({ operator, api }) => {
  const album = await createAlbum(operator);
  const song = await uploadAndOpenSong(operator);

  await operator.getByRole('combobox', { name: 'Album' }).fill(album.title);
  await operator.getByRole('option', { name: album.title }).waitFor();
  await operator.keyboard.press('Enter');
  await getButton(operator, 'Save changes').click();

  await expect(operator.getByText('Song saved')).toBeVisible();
  expect((await api('GET', `/songs/${song.id}`)).albumId).toBe(album.id);
});

test('a selected song is withdrawn after confirmation', async ({
  operator,
  api,
}) => {
  const song = await uploadAndOpenSong(operator);
  await openSection(operator, 'Songs');

  await operator
    .getByRole('checkbox', { name: `Select ${song.title}` })
    .check();
  await getButton(operator, 'Withdraw').click();
  await getButton(operator.getByRole('dialog'), 'Withdraw').click();

  await expect(operator.getByText('Withdrew 1 song')).toBeVisible();
  expect((await api('GET', `/songs/${song.id}`)).status).toBe('withdrawn');
});

test('the player plays replaced audio', async ({ operator }) => {
  const song = await uploadAndOpenSong(operator);

  await operator
    .getByLabel('Choose a recording')
    .setInputFiles(buildAudioFile('Longer.mp3', { durationSec: 40 }));
  await getButton(operator.getByRole('dialog'), 'Replace').click();
  await operator
    .getByRole('link', { name: 'Reload' })
    .click({ timeout: ENCODING_TIMEOUT_MS });
  await operator.waitForLoadState();
  await getButton(operator, `Play ${song.title}`).click();

  await expect(operator.getByRole('region', { name: 'Player' })).toContainText(
    /0:0[1-9] \/ 0:40/,
  );
});
