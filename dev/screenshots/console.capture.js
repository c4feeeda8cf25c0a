const {
  LAPTOP_VIEWPORT,
  buildAudioFile,
  openSection,
  signInToConsole,
} = require('../../e2e/support/console');
const { test, expect } = require('../../e2e/support/fixtures');

const OUTPUT_DIRECTORY = 'screenshots/console';
const VARIANTS = {
  'laptop-light': { viewport: LAPTOP_VIEWPORT, colorScheme: 'light' },
  'laptop-dark': { viewport: LAPTOP_VIEWPORT, colorScheme: 'dark' },
  'phone-light': {
    viewport: { width: 390, height: 844 },
    colorScheme: 'light',
  },
};

const getLink = (page, name) =>
  page.getByRole('main').getByRole('link', { name }).first();
const getButton = (page, name) => page.getByRole('button', { name }).first();

async function searchList(page, query) {
  await page.getByRole('searchbox', { name: 'Search' }).fill(query);
  await page.keyboard.press('Enter');
  await page.waitForURL(/q=/);
}

async function captureSongs(page, capture) {
  await openSection(page, 'Songs');
  await capture('songs');
  await searchList(page, 'hanumaan chaleesa');
  await getButton(page, /^Play Hanuman Chalisa/).click();
  await page.getByRole('checkbox').nth(2).check();
  await page.getByRole('checkbox').nth(3).check();
  await capture('songs-selected');
  await getButton(page, 'Edit').click();
  await page.getByRole('combobox', { name: 'Album' }).fill('sankat');
  await page.getByRole('listbox').getByRole('option').first().waitFor();
  await capture('songs-edit');
  await page.reload();
  await getLink(page, 'Hanuman Chalisa').click();
  await capture('song', { fullPage: true });
  await getButton(page, 'Withdraw').click();
  await capture('song-withdraw');
  await getButton(page, 'Cancel').click();
  await openSection(page, 'Songs');
  await searchList(page, 'zzzzqqq');
  await capture('songs-empty');
}

async function captureCollections(page, capture) {
  await openSection(page, 'Movies');
  await capture('movies');
  await getLink(page, 'New movie').click();
  await page.getByLabel('Year').fill('19');
  await getButton(page, 'Create movie').click();
  await capture('movie-new-invalid');
  await openSection(page, 'Albums');
  await capture('albums');
  await searchList(page, 'Sankat Mochan');
  await getLink(page, 'Sankat Mochan').click();
  await capture('album-tracks');
  await getLink(page, 'Details').click();
  await capture('album-details');
  await getLink(page, 'Videos').click();
  await capture('album-videos');
  await getLink(page, 'Tracks').click();
  await getLink(page, 'Hanuman Chalisa').click();
  await page.locator('.detail-header a[href^="/console/movies/"]').click();
  await getLink(page, 'Videos').click();
  await capture('movie-videos');
}

async function captureDeities(page, capture) {
  await openSection(page, 'Deities');
  await capture('deities');
  await getLink(page, 'Krishna').click();
  await capture('deity');
  await openSection(page, 'Featured');
  await capture('featured');
  await getLink(page, 'New festival').click();
  await capture('festival');
}

/** Every file here is refused or fails, so the catalogue stays as other captures expect it. */
async function captureUploads(page, capture) {
  await openSection(page, 'Uploads');
  await capture('uploads');
  await page.getByLabel('Drop audio files').setInputFiles([
    buildAudioFile('01 Jai Ganesh Deva.mp3', { durationSec: 1 }),
    {
      name: 'Notes.txt',
      mimeType: 'text/plain',
      buffer: Buffer.from('notes'),
    },
  ]);
  await getButton(page, 'Dismiss').waitFor();
  await capture('uploads-failed', { fullPage: true });
  await getButton(page, 'Dismiss').click();
}

async function captureReports(page, capture) {
  await openSection(page, 'Reports');
  await capture('reports');
  await getLink(page, /\d reports?/).click();
  await getLink(page, / open$/).click();
  await capture('song-reports');
}

// The variants share the list of uploads.
test.describe.configure({ mode: 'default', timeout: 180_000 });

for (const [variantName, options] of Object.entries(VARIANTS)) {
  test.describe(variantName, () => {
    test.use(options);

    test('console', async ({ page, stack }) => {
      async function capture(name, screenshotOptions) {
        await page.waitForLoadState('networkidle');
        const path = `${OUTPUT_DIRECTORY}/${name}-${variantName}.png`;
        await page.screenshot({ path, ...screenshotOptions });
        const pageWidth = await page.evaluate(
          () => document.documentElement.scrollWidth,
        );
        expect.soft(pageWidth, `width of ${name}`).toBe(options.viewport.width);
      }
      page.on('dialog', dialog => dialog.accept());

      await page.goto(`${stack.apiUrl}/console/sign-in`);
      await capture('sign-in');
      await signInToConsole(page, stack);
      await capture('overview', { fullPage: true });
      for (const capturePages of [
        captureSongs,
        captureCollections,
        captureDeities,
        captureUploads,
        captureReports,
      ]) {
        await capturePages(page, capture);
      }
      await page.goto(`${stack.apiUrl}/console/missing`);
      await capture('not-found');
    });
  });
}
