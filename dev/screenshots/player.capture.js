const {
  dragPointer,
  findSeededSong,
  getButton,
  getCenter,
  openSongLink,
  playAlbum,
  playSong,
} = require('../../e2e/support/player');
const { test } = require('./support/fixtures');
const {
  captureQueryStates,
  closeSheet,
  holdRequests,
  pressButton,
  pressFirstButton,
  selectRadio,
  selectTab,
  waitForText,
} = require('./support/steps');

async function seekToFraction(page, fraction) {
  const seekBar = page.getByRole('slider', { name: 'Position in song' });
  const { width, height } = await seekBar.boundingBox();
  await seekBar.click({ position: { x: width * fraction, y: height / 2 } });
}

test('player and its sheets', async ({ seededApp: page, capture }) => {
  await playAlbum(page, 'Sankat Mochan');
  await pressButton(page, /^Repeat:/);
  await selectRadio(page, '11 times');
  await capture('repeat');
  await pressButton(page, 'Start counting');
  await seekToFraction(page, 0.35);
  await capture('player');
  await pressButton(page, 'More options');
  await capture('player-menu');
  await pressButton(page, 'Sleep timer');
  await capture('sleep-timer');
  await closeSheet(page);
  await pressButton(page, 'More options');
  await pressButton(page, 'Report problem');
  await selectRadio(page, "Won't play");
  await page.getByLabel('Note (optional)').fill('Stops after the first doha');
  await capture('report');
  await page.context().setOffline(true);
  await pressButton(page, 'Send report');
  await capture('report-offline');
});

test('lyrics and videos', async ({ seededApp: page, capture }) => {
  await playAlbum(page, 'Sankat Mochan');
  await captureQueryStates({ page, capture }, 'lyrics', /\/lyrics$/, () =>
    pressButton(page, 'Lyrics'),
  );
  await getButton(page, 'Larger text').waitFor();
  await capture('lyrics');
  await page.getByRole('switch', { name: 'Latin letters' }).click();
  await capture('lyrics-latin');
  await pressButton(page, 'Close');
  await captureQueryStates({ page, capture }, 'videos', /\/videos$/, () =>
    pressButton(page, 'Related videos'),
  );
  await getButton(page, /^Play video/)
    .first()
    .waitFor();
  await capture('videos');
  await pressFirstButton(page, /^Play video/);
  await capture('videos-playing');
});

test('queue', async ({ seededApp: page, capture }) => {
  await playAlbum(page, 'Narsinh Mehta Prabhatiya');
  await pressButton(page, 'Next song');
  await pressButton(page, 'Queue');
  await capture('queue');
  await pressButton(page, 'Add songs');
  await page.getByRole('searchbox').last().fill('ram');
  await capture('queue-add-search', () =>
    pressFirstButton(page, /^Add .* to queue$/),
  );
  await selectTab(page, 'Library');
  await capture('queue-add-library');
  await pressButton(page, 'Close');
  await capture('queue-removed', async () => {
    const { x, y } = await getCenter(page.getByTestId('drag-handle').nth(2));
    await dragPointer(page, { x: x - 100, y }, { x: -130, y: 0 });
    await page.mouse.up();
    await getButton(page, 'Undo').waitFor();
  });
});

test('long titles', async ({ seededApp: page, api, capture }) => {
  const tamilSong = await findSeededSong(api, 'Uruvai Aruvai', 'ta');
  const hindiSong = await findSeededSong(api, 'Bhaye Pragat', 'hi');
  await openSongLink(page, tamilSong.id);
  await getButton(page, 'Add to queue').waitFor();
  await capture('song-link-tamil');
  await pressButton(page, 'Play');
  await capture('player-tamil');
  await holdRequests(page, /\/stream$/);
  await playSong(page, hindiSong.id);
  await capture('player-hindi-loading');
  await page.context().setOffline(true);
  await waitForText(page, 'No connection');
  await capture('player-hindi-offline');
});

test('empty player states', async ({ seededApp: page, api, capture }) => {
  const song = await findSeededSong(api, 'Kurai Onrum Illai', 'ta');
  await playSong(page, song.id);
  await pressButton(page, 'Lyrics');
  await waitForText(page, 'No lyrics yet');
  await capture('lyrics-empty');
  await pressButton(page, 'Close');
  await pressButton(page, 'Related videos');
  await waitForText(page, 'No related videos found.');
  await capture('videos-empty');
  await pressButton(page, 'Close');
  await pressButton(page, 'Queue');
  await pressButton(page, /^More options for/);
  await pressButton(page, 'Remove from queue');
  await capture('queue-empty');
  await pressButton(page, 'Close');
  await capture('player-empty');
});

test('links to missing songs', async ({ seededApp: page, api, capture }) => {
  const { albums } = await api('GET', '/search?q=Aarasur Ni Rani');
  const { items } = await api('GET', `/albums/${albums[0].id}/songs`);
  await openSongLink(page, items.find(song => song.status !== 'active').id);
  await waitForText(page, 'No longer available');
  await capture('song-link-withdrawn');
  await openSongLink(page, 'unknown');
  await waitForText(page, 'Song not found');
  await capture('song-link-not-found');
});
