import {
  finishNativeTrack,
  getNativeTrack,
  native,
} from '../support/fakeTrackPlayer';

import fc from 'fast-check';

import { getCurrentEntry } from '../../src/playback/queue';
import { buildSong } from '../support/builders';
import { runCleanups } from '../support/cleanup';
import { startNativePlayback } from '../support/nativePlayback';
import { flushPromises } from '../support/playback';

const SEED = 108;

const stepArbitrary = fc.record({
  type: fc.constantFrom(
    'move',
    'remove',
    'playNext',
    'addToQueue',
    'playEntry',
    'toggleShuffle',
    'skipToNext',
    'skipToPrevious',
    'songEnd',
  ),
  index: fc.nat(20),
  toIndex: fc.nat(20),
  // An unsettled step overlaps the next, as an edit at the very end of a song does.
  isSettled: fc.boolean(),
});

/** Applies one step, and mirrors it in the set of titles that the queue must hold. */
function applyStep({ playback, getState }, expectedTitles, step) {
  const { entries } = getState();
  const entry = entries[step.index % entries.length];
  const addSong = command => {
    const song = buildSong();
    expectedTitles.add(song.title);
    command([song]);
  };
  const actions = {
    move: () => playback.moveEntry(entry?.id, step.toIndex),
    remove: () => {
      expectedTitles.delete(entry?.song.title);
      playback.removeEntry(entry?.id);
    },
    playNext: () => addSong(playback.playNext),
    addToQueue: () => addSong(playback.addToQueue),
    playEntry: () => playback.playEntry(entry?.id),
    toggleShuffle: playback.toggleShuffle,
    skipToNext: playback.skipToNext,
    skipToPrevious: playback.skipToPrevious,
    songEnd: () => native.state === 'playing' && finishNativeTrack(),
  };
  actions[step.type]();
}

/** Runs `check` after every random sequence of edits and song endings. */
function checkAfterRandomSteps(check) {
  let random;
  jest.spyOn(Math, 'random').mockImplementation(() => random.next().value);
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
    fc.constantFrom('off', 'all'),
    async (steps, repeatMode) => {
      random = generateFractions();
      const songs = Array.from({ length: 5 }, () => buildSong());
      const fixture = await startNativePlayback({ songs });
      const expectedTitles = new Set(songs.map(song => song.title));
      fixture.playback.setRepeatMode(repeatMode);
      for (const step of steps) {
        applyStep(fixture, expectedTitles, step);
        await (step.isSettled ? flushPromises() : waitMicrotasks(step.toIndex));
      }
      await flushPromises();
      await check(fixture, expectedTitles);
    },
  );
  return fc.assert(property.afterEach(runCleanups), {
    seed: SEED,
    numRuns: 200,
  });
}

/** A linear congruential sequence in [0, 1), so that shuffles repeat with the seed. */
function* generateFractions() {
  const modulus = 2147483647;
  for (let value = SEED; ;) {
    value = (value * 48271) % modulus;
    yield value / modulus;
  }
}

async function waitMicrotasks(count) {
  for (let index = 0; index < count; index += 1) {
    await Promise.resolve();
  }
}

afterEach(() => Math.random.mockRestore());

test('no entry is lost or duplicated, also after unshuffling', () =>
  checkAfterRandomSteps(({ playback, getState, getTitles }, expectedTitles) => {
    if (getState().isShuffled) {
      playback.toggleShuffle();
    }

    expect(getTitles().sort()).toEqual([...expectedTitles].sort());
  }));

test('the song on the screen is the song in the player', () =>
  checkAfterRandomSteps(async ({ playback, getState }) => {
    expect(getState().status === 'playing').toBe(native.state === 'playing');

    await playback.play();
    await flushPromises();

    expect(getNativeTrack()?.title).toBe(
      getCurrentEntry(getState())?.song.title,
    );
    expect(native.tracks.length).toBeLessThanOrEqual(2);
  }));

test('the entry shown next plays next', () =>
  checkAfterRandomSteps(async fixture => {
    await fixture.playback.play();
    const titles = fixture.getTitles();
    const nextTitle = titles[titles.indexOf(fixture.getCurrentTitle()) + 1];
    fc.pre(nextTitle !== undefined);

    await fixture.finishTrack();

    expect(fixture.getCurrentTitle()).toBe(nextTitle);
    expect(getNativeTrack().title).toBe(nextTitle);
  }));
