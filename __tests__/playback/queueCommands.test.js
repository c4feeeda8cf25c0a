import { MAX_QUEUE_LENGTH } from '../../src/playback/queue';
import { buildSong, buildSongs } from '../support/builders';
import {
  createPlaybackFixture,
  flushPromises,
  startPlayback,
} from '../support/playback';

describe('playSongs', () => {
  test('streams the tapped song with no request before it', async () => {
    const { playback, player, fakeApi } = createPlaybackFixture();
    const songs = buildSongs(3, { audioVersion: 7 });
    await flushPromises();
    const requestCount = fakeApi.requests.length;

    await playback.playSongs(songs, { startIndex: 1 });

    expect(player.state.track.url).toMatch(
      `/songs/${songs[1].id}/stream?q=128&v=7&token=`,
    );
    expect(fakeApi.requests).toHaveLength(requestCount);
  });

  test('loads the song before it notifies subscribers', async () => {
    const { playback, player } = createPlaybackFixture();
    const loadCounts = [];
    playback.store.subscribe(() =>
      loadCounts.push(player.state.loadedTracks.length),
    );

    await playback.playSongs(buildSongs(3));

    expect(loadCounts[0]).toBe(1);
  });

  test('leaves out withdrawn songs and still starts at the tapped one', async () => {
    const songs = buildSongs(3);
    songs[0].status = 'withdrawn';

    const fixture = await startPlayback({ songs, startIndex: 2 });

    expect(fixture.getTitles()).toEqual(['Song 2', 'Song 3']);
    expect(fixture.getCurrentTitle()).toBe('Song 3');
  });

  test('keeps the queue when nothing is playable', async () => {
    const { playback, getTitles, getMessages } = await startPlayback();

    await playback.playSongs(buildSongs(2, { status: 'withdrawn' }));

    expect(getTitles()).toHaveLength(3);
    expect(getMessages()).toEqual(['These songs are no longer available']);
  });

  test('keeps the tapped song when the list exceeds the limit', async () => {
    const songs = buildSongs(600);

    const fixture = await startPlayback({ songs, startIndex: 580 });

    expect(fixture.getTitles()).toHaveLength(MAX_QUEUE_LENGTH);
    expect(fixture.getCurrentTitle()).toBe('Song 581');
  });

  test('under shuffle, does not always start with the first song', async () => {
    const { playback, getCurrentTitle } = createPlaybackFixture();
    const random = jest.spyOn(Math, 'random').mockReturnValue(0);
    playback.toggleShuffle();

    await playback.playSongs(buildSongs(5));
    random.mockRestore();

    expect(getCurrentTitle()).toBe('Song 2');
  });
});

describe('adding', () => {
  test('playNext inserts after the current song', async () => {
    const { playback, finishTrack, getCurrentTitle } = await startPlayback();

    await playback.playNext([buildSong({ title: 'Aarti' })]);
    await finishTrack();

    expect(getCurrentTitle()).toBe('Aarti');
  });

  test('adding to an empty queue selects the song without playing it', async () => {
    const { playback, getState, getCurrentTitle } = createPlaybackFixture();

    await playback.addToQueue(buildSongs(2));

    expect([getCurrentTitle(), getState().status]).toEqual([
      'Song 1',
      'paused',
    ]);
  });

  test('adds only what fits, and says so', async () => {
    const fixture = await startPlayback({ songs: buildSongs(498) });

    await fixture.playback.addToQueue(buildSongs(5));

    expect(fixture.getTitles()).toHaveLength(MAX_QUEUE_LENGTH);
    expect(fixture.getMessages()).toEqual([
      'Added 2. The queue holds up to 500 songs.',
    ]);
  });

  test('refuses a song when the queue is full', async () => {
    const fixture = await startPlayback({ songs: buildSongs(500) });

    await fixture.playback.playNext([buildSong()]);

    expect(fixture.getMessages()).toEqual([
      'The queue is full. It holds up to 500 songs.',
    ]);
  });

  test('unshuffling restores the order and keeps added songs', async () => {
    const { playback, getTitles } = await startPlayback();
    playback.toggleShuffle();
    await playback.addToQueue([buildSong({ title: 'Aarti' })]);

    playback.toggleShuffle();

    expect(getTitles()).toEqual(['Song 1', 'Song 2', 'Song 3', 'Aarti']);
  });
});

describe('removing', () => {
  test.each([
    ['first', 3, 0, 'Song 2', 'playing'],
    ['middle', 3, 1, 'Song 3', 'playing'],
    ['last', 3, 2, 'Song 2', 'paused'],
    ['only', 1, 0, undefined, 'idle'],
  ])(
    'removing the playing song when it is the %s entry',
    async (_, songCount, startIndex, expectedTitle, expectedStatus) => {
      const { playback, player, getState } = await startPlayback({
        songs: buildSongs(songCount),
        startIndex,
      });

      await playback.removeEntry(getState().currentEntryId);

      expect(player.state.track?.title).toBe(expectedTitle);
      expect(getState().status).toBe(expectedStatus);
    },
  );

  test('Undo returns the song to its index', async () => {
    const { playback, getEntryId, getTitles, toastLog } = await startPlayback();
    await playback.removeEntry(getEntryId('Song 2'));

    toastLog.at(-1).action.onPress();

    expect(getTitles()).toEqual(['Song 1', 'Song 2', 'Song 3']);
  });

  test('Undo does nothing once the queue has been replaced', async () => {
    const { playback, getEntryId, getTitles, toastLog } = await startPlayback();
    await playback.removeEntry(getEntryId('Song 2'));
    await playback.playSongs([buildSong({ title: 'Aarti' })]);

    toastLog.at(-1).action.onPress();

    expect(getTitles()).toEqual(['Aarti']);
  });
});

describe('navigating', () => {
  test('the end of the queue pauses at the start of the last song', async () => {
    const { finishTrack, getState, player } = await startPlayback();

    await finishTrack(3);

    expect(getState().status).toBe('paused');
    expect(player.state).toMatchObject({
      track: { title: 'Song 3' },
      positionSec: 0,
    });
  });

  test.each([
    ['all', 'Song 1'],
    ['one', 'Song 3'],
  ])('repeat %s continues with %s after the last song', async (mode, title) => {
    const { playback, finishTrack, player } = await startPlayback({
      startIndex: 2,
    });
    playback.setRepeatMode(mode);

    await finishTrack();

    expect(player.state).toMatchObject({ track: { title }, isPlaying: true });
  });

  test('previous restarts a song that is past its first seconds', async () => {
    const { playback, player } = await startPlayback({ startIndex: 1 });
    player.advanceTo(30);

    await playback.skipToPrevious();

    expect(player.state).toMatchObject({
      track: { title: 'Song 2' },
      positionSec: 0,
    });
  });

  test('a pause while the song is loading keeps it paused', async () => {
    const { playback, player } = createPlaybackFixture();

    playback.playSongs(buildSongs(1));
    playback.pause();
    await flushPromises();

    expect(player.state).toMatchObject({
      track: { title: 'Song 1' },
      isPlaying: false,
    });
  });
});
