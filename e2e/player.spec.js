const { expect, test } = require('./support/fixtures');
const {
  dragPointer,
  dragRowUp,
  findSeededSong,
  getButton,
  getCenter,
  openAlbum,
  openPlayer,
  playSong,
} = require('./support/player');

const readAudio = page =>
  page.locator('audio[data-role=active]').evaluate(audio => ({
    source: audio.dataset.url,
    isPaused: audio.paused,
    positionSec: audio.currentTime,
  }));

const pollPosition = page =>
  expect.poll(async () => (await readAudio(page)).positionSec);

async function playChalisa(page, api) {
  const song = await findSeededSong(api, 'Hanuman Chalisa', 'hi');
  await playSong(page, song.id);
  await pollPosition(page).toBeGreaterThan(0);
  return song;
}

async function seekToFraction(page, fraction) {
  const seekBar = page.getByRole('slider', { name: 'Position in song' });
  const { width, height } = await seekBar.boundingBox();
  await seekBar.click({ position: { x: width * fraction, y: height / 2 } });
}

test.describe('the queue', () => {
  const getQueue = page => page.getByTestId('queue-list');
  const getHandle = (page, index) =>
    getQueue(page).getByTestId('drag-handle').nth(index);

  const readTitles = page =>
    getQueue(page)
      .getByRole('button', { name: /^More options for/ })
      .evaluateAll(buttons =>
        buttons.map(button =>
          button.ariaLabel.replace('More options for ', ''),
        ),
      );

  async function swipeRow(page, index) {
    const handle = await getCenter(getHandle(page, index));
    await dragPointer(
      page,
      { ...handle, x: handle.x - 100 },
      { x: -160, y: 0 },
    );
    await page.mouse.up();
  }

  /** Opens a queue of the first five songs of an album, and returns their titles. */
  async function openQueue(page) {
    await openAlbum(page, 'Sankat Mochan');
    for (let index = 0; index < 5; index += 1) {
      await page.getByRole('checkbox').nth(index).click();
    }
    await page.getByRole('button', { name: /^Play selected/ }).click();
    await openPlayer(page);
    await getButton(page, 'Queue').click();
    await getHandle(page, 4).waitFor();
    return readTitles(page);
  }

  test('Acceptance check 5: Queue edit', async ({ app }) => {
    const [song1, song2, , song4, song5] = await openQueue(app);
    const audioBefore = await readAudio(app);

    await dragRowUp(getQueue(app), 4, 1);
    await expect.poll(async () => (await readTitles(app))[1]).toBe(song5);
    await swipeRow(app, 3);

    await expect
      .poll(() => readTitles(app))
      .toEqual([song1, song5, song2, song4]);
    await expect(getButton(app, `${song1}, Playing`)).toBeVisible();
    const audioAfter = await readAudio(app);
    expect(audioAfter).toMatchObject({
      source: audioBefore.source,
      isPaused: false,
    });
    expect(audioAfter.positionSec).toBeGreaterThan(audioBefore.positionSec);
  });

  test('Undo restores a song that was swiped away', async ({ app }) => {
    const titles = await openQueue(app);
    await swipeRow(app, 2);
    await expect.poll(() => readTitles(app)).toHaveLength(4);

    await getButton(app, 'Undo').click();

    await expect.poll(() => readTitles(app)).toEqual(titles);
  });

  test('500 entries mount only the rows near the viewport', async ({
    app,
    api,
  }) => {
    const { items } = await api('GET', '/songs?limit=100');
    const playlist = await api('POST', '/me/playlists', { name: 'Akhand' });
    await api('POST', `/me/playlists/${playlist.id}/songs`, {
      songIds: items.map(song => song.id),
    });
    await playSong(app, items[0].id);
    await getButton(app, 'Queue').click();
    await getButton(app, 'Add from Library').click();
    await app.getByRole('radio', { name: 'Akhand' }).click();
    await getButton(app, 'Add all').click({ clickCount: 5 });
    await getButton(app, 'Close').last().click();
    await getQueue(app)
      .getByText(/^500 songs/)
      .waitFor();

    // Twelve viewport heights pass about 140 rows.
    await expect
      .poll(
        () =>
          getQueue(app).evaluate(list => {
            list.scrollBy(0, list.clientHeight);
            return list.scrollTop / list.clientHeight;
          }),
        { intervals: [100], timeout: 60_000 },
      )
      .toBeGreaterThan(12);

    await expect
      .poll(async () => (await readTitles(app)).length)
      .toBeLessThan(80);
  });

  test('a song from Search is appended', async ({ app }) => {
    const titles = await openQueue(app);
    await getButton(app, 'Add from Search').click();
    await app.getByPlaceholder('Search for a song').fill('Raat Rahe');

    await app
      .getByRole('button', { name: /^Add Raat Rahe to queue/ })
      .first()
      .click();
    await getButton(app, 'Close').last().click();

    await expect.poll(() => readTitles(app)).toEqual([...titles, 'Raat Rahe']);
  });
});

test('Acceptance check 11: Problem report', async ({ app, api }) => {
  async function sendReport() {
    await getButton(app, 'More options').click();
    await getButton(app, 'Report problem').click();
    await app.getByRole('radio', { name: "Won't play" }).click();
    await getButton(app, 'Send report').click();
  }
  await playChalisa(app, api);
  await sendReport();
  await expect(app.getByText('Report sent')).toBeVisible();

  await sendReport();

  await expect(app.getByText('Already reported')).toBeVisible();
  expect((await api('GET', '/reports')).items).toHaveLength(1);
});

test('Acceptance check 12: Related videos', async ({ app, api }) => {
  await playChalisa(app, api);
  await getButton(app, 'Related videos').click();

  await app.getByRole('button', { name: /^Play video: .*Trailer/ }).click();

  const video = app.frameLocator('iframe').locator('video');
  await expect
    .poll(() => video.evaluate(element => element.currentTime))
    .toBeGreaterThan(0);
  expect((await readAudio(app)).isPaused).toBe(true);
});

test.describe('lyrics', () => {
  async function pauseSongWithLyrics(page, api) {
    const song = await playChalisa(page, api);
    const { lines } = await api('GET', `/songs/${song.id}/lyrics`);
    await getButton(page, 'Pause').last().click();
    return lines.filter(line => line.text !== '');
  }

  test('pressing a line seeks to it and highlights it', async ({
    app,
    api,
  }) => {
    const line = (await pauseSongWithLyrics(app, api))[5];
    await getButton(app, 'Lyrics').click();

    await getButton(app, line.text).click();

    await pollPosition(app).toBeCloseTo(line.startSec, 0);
    await expect(getButton(app, line.text)).toHaveAttribute(
      'aria-selected',
      'true',
    );
  });

  test('open scrolled to the line at the playback position', async ({
    app,
    api,
  }) => {
    await pauseSongWithLyrics(app, api);
    await seekToFraction(app, 0.9);

    await getButton(app, 'Lyrics').click();

    await expect(
      app.getByTestId('lyrics-lines').locator('[aria-selected=true]'),
    ).toBeInViewport({ ratio: 1 });
  });

  test("the switch shows the server's Latin letters", async ({ app, api }) => {
    const [line] = await pauseSongWithLyrics(app, api);
    await getButton(app, 'Lyrics').click();

    await app.getByRole('switch', { name: 'Latin letters' }).click();

    await expect(getButton(app, line.latinText)).toBeVisible();
  });
});

test('a repeat count advances at each ending and then stops', async ({
  app,
  api,
}) => {
  await playChalisa(app, api);
  await getButton(app, 'Repeat: Off').click();
  await app.getByLabel('Number of times', { exact: true }).fill('2');
  await app.getByRole('switch', { name: 'Stop after the last time' }).click();
  await getButton(app, 'Start counting').click();

  await seekToFraction(app, 0.96);
  await expect(getButton(app, 'Repeat: 2 of 2')).toHaveText('2/2');
  await seekToFraction(app, 0.96);

  await expect(getButton(app, 'Repeat: Off')).toBeVisible();
  await expect(getButton(app, 'Play').last()).toBeVisible();
});

test('dragging the player down closes it', async ({ app, api }) => {
  await playChalisa(app, api);

  await dragPointer(app, { x: 195, y: 200 }, { x: 0, y: 300 });
  await app.mouse.up();

  await expect(app.getByTestId('player-content')).toBeHidden();
});

test('the player fits 360 by 640 with a long Tamil title', async ({
  app,
  api,
}) => {
  await app.setViewportSize({ width: 360, height: 640 });
  const song = await findSeededSong(api, 'Uruvai Aruvai', 'ta');

  await playSong(app, song.id);

  await expect(getButton(app, 'Queue')).toBeInViewport({ ratio: 1 });
});
