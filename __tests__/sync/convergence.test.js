import fc from 'fast-check';
import { syncStrings } from '../../src/strings/sync';
import { runCleanups } from '../support/cleanup';
import {
  createLibraryServer,
  getIds,
  getShownSongs,
  openPlaylist,
  setOnline,
} from '../support/libraryFixtures';
import { createSimulatedDevice } from '../support/simulatedDevice';

const PROPERTY_OPTIONS = { seed: 108, numRuns: 100 };
const NAMES = ['Aarti', 'Kirtan', 'kirtan', 'Navratri'];

const selectItem = (items, number) => items[number % items.length];
const getState = device => device.services.library.store.getState();

const EDITS = {
  create: ({ library, name }) => library.createPlaylist(name),
  rename: ({ library, playlistId, name }) =>
    library.renamePlaylist(playlistId, name),
  delete: ({ library, playlistId, number }) =>
    playlistId && number % 3 === 0 && library.deletePlaylist(playlistId),
  add: ({ library, playlistId, song }) =>
    library.addSongsToPlaylist(playlistId, [song]),
  remove: ({ library, playlistId, song }) =>
    library.removeSongFromPlaylist(playlistId, song.id),
  move: ({ library, playlistId, song, number }) =>
    library.movePlaylistSong(playlistId, song.id, number % 4),
  undo: ({ toastLog }) => toastLog.findLast(it => it.action)?.action.onPress(),
  favourite: ({ library, song }) => library.toggleFavourite(song),
  rate: ({ library, song, number }) => library.rateSong(song, 1 + (number % 5)),
  react: ({ library, song, number }) =>
    library.toggleReaction('song', song, number % 2 ? 'like' : 'dislike'),
};

const stepMessage = methodName => (device, number) =>
  device.messages.length > 0 &&
  device[methodName](number % device.messages.length);

const NETWORK_STEPS = {
  advance: stepMessage('advanceMessage'),
  drop: stepMessage('dropMessage'),
  deliverAll: device => device.deliverAllMessages(),
  wait: () => jest.advanceTimersByTimeAsync(60_000),
  setOnline: (device, number) => setOnline(device.services, number % 3 > 0),
  foreground: device => device.services.platform.appState.setActive(true),
  restart: device => device.restart(),
  open(device, number) {
    const playlist = selectItem(getState(device).playlists, number);
    openPlaylist(device.services, playlist?.id);
  },
};

const selectFrom = (weight, ...names) => ({
  weight,
  arbitrary: fc.constantFrom(...names),
});
const numberArbitrary = fc.noBias(fc.nat(59));
const stepsArbitrary = fc.array(
  fc.record({
    name: fc.noBias(
      fc.oneof(
        selectFrom(5, ...Object.keys(EDITS)),
        selectFrom(6, 'advance'),
        selectFrom(1, 'drop'),
        selectFrom(3, ...Object.keys(NETWORK_STEPS)),
      ),
    ),
    deviceNumber: numberArbitrary,
    targetNumber: numberArbitrary,
    number: numberArbitrary,
  }),
  { maxLength: 150, size: 'max' },
);

async function runStep(device, { name, targetNumber, number }, songs) {
  await NETWORK_STEPS[name]?.(device, number);
  EDITS[name]?.({
    ...device.services,
    playlistId: selectItem(getState(device).playlists, targetNumber)?.id,
    song: selectItem(songs, targetNumber + number),
    name: selectItem(NAMES, number),
    number,
  });
  await jest.advanceTimersByTimeAsync(0);
}

/** Adds to `log` each toast, and each change that leaves the outbox unapplied with no toast. */
function createOutboxMonitor({ serverLibrary }, log) {
  let knownChanges = [];
  const isApplied = ({ id, kind, payload }) =>
    id in serverLibrary.responsesByKey ||
    (kind === 'deletePlaylist' &&
      !getIds(serverLibrary.playlists).includes(payload.playlistId));

  return ({ library, toasts }) => {
    let hasNewToast = false;
    toasts.subscribe(({ message }) => {
      // A toast accounts only for a change that is removed in the same tick.
      hasNewToast = true;
      Promise.resolve().then(() => (hasNewToast = false));
      log.messages.push(message);
    });
    function checkChanges({ userId, changes }) {
      if (userId && !hasNewToast) {
        const ids = getIds(changes);
        log.lostChanges.push(
          ...knownChanges.filter(it => !ids.includes(it.id) && !isApplied(it)),
        );
      }
      knownChanges = changes;
    }
    checkChanges(library.store.getState());
    library.store.subscribe(checkChanges);
  };
}

async function synchronise(device) {
  setOnline(device.services, true);
  await device.deliverAllMessages();
  device.services.platform.appState.setActive(true);
  await device.deliverAllMessages();
  getState(device).playlists.forEach(({ id }) =>
    openPlaylist(device.services, id),
  );
  await device.deliverAllMessages();
}

async function startSimulation(deviceCount) {
  const server = createLibraryServer();
  const log = { messages: [], lostChanges: [] };
  const devices = Array.from({ length: deviceCount }, () =>
    createSimulatedDevice(server.fakeApi, createOutboxMonitor(server, log)),
  );
  for (const device of devices) {
    await synchronise(device);
  }
  return { server, log, devices };
}

function describeDevice(device, songs) {
  const { playlists, favourites, ratings, reactions } = getState(device);
  return {
    playlists: playlists.map(({ id, name, songCount }) => {
      const songIds = getIds(getShownSongs(device.services, id));
      return { id, name, songCount, songIds };
    }),
    favouriteIds: getIds(favourites),
    counters: songs.map(song => {
      const { ratingSum, ratingCount } = ratings[song.id] ?? song;
      const { likeCount, dislikeCount } = reactions[`song/${song.id}`] ?? song;
      return { ratingSum, ratingCount, likeCount, dislikeCount };
    }),
  };
}

function describeServer({ serverLibrary, fakeApi }) {
  return {
    playlists: serverLibrary.playlists.map(({ id, name, songIds }) => {
      return { id, name, songCount: songIds.length, songIds };
    }),
    favouriteIds: serverLibrary.favouriteIds,
    counters: fakeApi.state.songs.map(song => {
      const { ratingSum, ratingCount, likeCount, dislikeCount } = song;
      return { ratingSum, ratingCount, likeCount, dislikeCount };
    }),
  };
}

function assertProperty(predicate) {
  const property = fc.asyncProperty(stepsArbitrary, predicate);
  return fc.assert(property.afterEach(runCleanups), PROPERTY_OPTIONS);
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('two devices converge on the server, and no change disappears without a message', async () => {
  await assertProperty(async steps => {
    const { server, log, devices } = await startSimulation(2);

    for (const step of steps) {
      await runStep(selectItem(devices, step.deviceNumber), step, server.songs);
    }
    for (const device of [...devices, ...devices]) {
      await synchronise(device);
    }

    expect(log.lostChanges).toEqual([]);
    for (const device of devices) {
      expect(getState(device).changes).toEqual([]);
      expect(describeDevice(device, server.songs)).toEqual(
        describeServer(server),
      );
    }
  });
}, 300_000);

test('one device shows exactly its own edits throughout, and never conflicts', async () => {
  await assertProperty(async steps => {
    const { server, log, devices } = await startSimulation(1);
    const [device] = devices;
    let expectedState = describeDevice(device, server.songs);

    for (const step of steps) {
      await runStep(device, step, server.songs);
      const shownState = describeDevice(device, server.songs);
      expectedState = step.name in EDITS ? shownState : expectedState;
      expect(shownState).toEqual(expectedState);
    }
    await synchronise(device);

    expect(describeServer(server)).toEqual(expectedState);
    expect(log.messages).not.toContain(syncStrings.conflict);
  });
}, 300_000);
