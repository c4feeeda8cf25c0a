const { openTab, signIn } = require('../../e2e/support/app');
const { getButton, openAlbum } = require('../../e2e/support/player');
const { seededListener, test } = require('./support/fixtures');
const {
  captureQueryStates,
  closeSheet,
  pressButton,
  pressFirstButton,
  scrollList,
  selectTab,
  waitForText,
} = require('./support/steps');

const HOME_PATHS = /^\/(songs|songs\/top|albums|movies|featured)$/;

const enterQuery = (page, text) => page.getByRole('searchbox').fill(text);

test('home and top rated', async ({ page, capture }) => {
  await captureQueryStates({ page, capture }, 'home', HOME_PATHS, () =>
    signIn(page, seededListener),
  );
  await getButton(page, /^Vaishnav Jan To,/)
    .first()
    .waitFor();
  await capture('home');
  await pressFirstButton(page, /^Vaishnav Jan To,/);
  await capture('home-playing');
  await capture('home-end', () => scrollList(page, 4000));
  await captureQueryStates({ page, capture }, 'top-rated', HOME_PATHS, () =>
    pressButton(page, 'See all top rated songs'),
  );
  await waitForText(page, /\d ratings/);
  await capture('top-rated');
  await pressButton(page, 'Back');
  await page.context().setOffline(true);
  await capture('home-offline', () => scrollList(page, -4000));
});

test('search', async ({ seededApp: page, capture }) => {
  await openTab(page, 'Search');
  await capture('search-prompt');
  await captureQueryStates({ page, capture }, 'search', /^\/search$/, () =>
    enterQuery(page, 'hanumaan chaleesa'),
  );
  await page.getByText('Best match').click();
  await capture('search');
  await pressFirstButton(page, /^More options for/);
  await capture('song-actions');
  await closeSheet(page);
  await enterQuery(page, 'uruvai aruvai');
  await waitForText(page, /^Uruvai Aruvai/);
  await capture('search-tamil');
  await enterQuery(page, 'aarti');
  await selectTab(page, /^Albums [1-9]/);
  await capture('search-albums');
  await enterQuery(page, 'zzqxk');
  await waitForText(page, 'No songs, albums or movies match');
  await capture('search-empty');
  await pressButton(page, 'Clear search');
  await capture('search-recent');
});

test('browse, deity and singer', async ({ seededApp: page, capture }) => {
  await waitForText(page, 'Top rated');
  await captureQueryStates({ page, capture }, 'browse', /^\/albums$/, () =>
    openTab(page, 'Browse'),
  );
  await getButton(page, /^A.* · \d{4}$/)
    .first()
    .waitFor();
  await capture('browse-albums');
  await page.context().setOffline(true);
  await selectTab(page, 'By Movie');
  await capture('browse-offline');
  await page.context().setOffline(false);
  await getButton(page, / · \d{4}$/)
    .first()
    .waitFor();
  await capture('browse-movies');
  await selectTab(page, 'By Deity');
  await getButton(page, /^Ganesh/).waitFor();
  await capture('browse-deities');
  await pressButton(page, /^Ganesh/);
  await getButton(page, /^More options for/)
    .first()
    .waitFor();
  await capture('deity');
  await pressFirstButton(page, /^More options for/);
  await pressButton(page, 'Go to singer');
  await getButton(page, /^More options for/)
    .first()
    .waitFor();
  await capture('singer');
});

test('collection', async ({ seededApp: page, capture }) => {
  await openAlbum(page, 'Narsinh Mehta Prabhatiya');
  await pressButton(page, 'Play all');
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(2).click();
  await capture('album');
  await pressButton(page, 'Back');
  await openAlbum(page, 'Aarasur Ni Rani');
  await capture('album-withdrawn', () =>
    page.getByText('No longer available').first().hover({ force: true }),
  );
  await pressButton(page, 'Back');
  await openTab(page, 'Browse');
  await selectTab(page, 'By Movie');
  await captureQueryStates({ page, capture }, 'movie', /^\/movies\/./, () =>
    pressFirstButton(page, / · \d{4}$/),
  );
  await getButton(page, 'Play all').waitFor();
  await capture('movie');
});
