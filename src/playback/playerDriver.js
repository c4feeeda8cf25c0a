import { createId } from './createId';

/**
 * The only writer to the audio player. Commands run one at a time, in order.
 * Network waits (the stream token, a prefetch) stay outside that queue, so a
 * pause never waits for the network.
 */
export function createPlayerDriver({ audioPlayer, trackBuilder, onError }) {
  let lastCommand = Promise.resolve();
  // Replaced whenever the active track changes, which cancels work on the old one.
  let slot = null;
  let volume = 1;

  const createSlot = track => ({
    track,
    isLoaded: track !== null,
    next: null,
    // A replaced next track can still become active if the song ends first.
    queuedTracks: new Map(),
  });

  function enqueueCommand(command) {
    const commandSlot = slot;
    lastCommand = lastCommand.then(command).catch(error => {
      if (commandSlot && commandSlot === slot) {
        onError(error);
      }
    });
    return lastCommand;
  }

  /** Drops `command` if the active track changes before its turn. */
  function enqueueTrackCommand(command) {
    const commandSlot = slot;
    return enqueueCommand(() =>
      commandSlot?.isLoaded && commandSlot === slot ? command() : undefined,
    );
  }

  /** `getOptions` is read last, so it reflects a pause or seek during the wait. */
  async function loadEntry(entry, getOptions) {
    const loadSlot = createSlot(null);
    slot = loadSlot;
    try {
      loadSlot.track = await trackBuilder.buildTrack(entry);
    } catch (error) {
      if (loadSlot === slot) {
        onError(error);
      }
      return;
    }
    if (loadSlot === slot) {
      await enqueueCommand(async () => {
        if (loadSlot === slot) {
          loadSlot.isLoaded = true;
          await audioPlayer.load(loadSlot.track, { ...getOptions(), volume });
        }
      });
    }
  }

  function sendNextTrack(next) {
    return enqueueTrackCommand(async () => {
      if (slot.next === next) {
        if (next.track) {
          slot.queuedTracks.set(next.track.id, next.track);
        }
        await audioPlayer.setNextTrack(next.track);
      }
    });
  }

  async function buildNextTrack(entry) {
    // A repeat keeps its URL, which is the player's cache key.
    if (entry.id === slot.track.entryId) {
      return { ...slot.track, id: createId() };
    }
    // Without a token there is no next track; the entry loads when the song ends.
    return trackBuilder.buildTrack(entry).catch(() => null);
  }

  async function setNextEntry(entry, { canChangeBitrate }) {
    if (!slot?.isLoaded) {
      return;
    }
    const entryId = entry?.id ?? null;
    const bitrateKbps = trackBuilder.getBitrateKbps();
    const previous = slot.next;
    const isCurrent =
      previous?.entryId === entryId &&
      (previous.bitrateKbps === bitrateKbps ||
        previous.isPrefetchStarted ||
        !canChangeBitrate);
    if (isCurrent) {
      return;
    }
    const next = { entryId, bitrateKbps, track: null };
    slot.next = next;
    next.track = entry && (await buildNextTrack(entry));
    await sendNextTrack(next);
  }

  async function prefetchNextTrack() {
    const next = slot?.next;
    if (!next?.track || next.isPrefetchStarted) {
      return;
    }
    next.isPrefetchStarted = true;
    if (next.track.url !== slot.track.url) {
      // A failed prefetch loses nothing: the track streams when its turn comes.
      await audioPlayer.prefetchTrack(next.track).catch(() => {});
      await sendNextTrack(next);
    }
  }

  return {
    loadEntry,
    setNextEntry,
    prefetchNextTrack,
    hasTrack: () => slot !== null,
    getActiveTrack: () => (slot?.isLoaded ? slot.track : null),
    findQueuedTrack: trackId => slot?.queuedTracks.get(trackId) ?? null,
    /** Records that the player moved on to a queued track by itself. */
    adoptTrack(track) {
      slot = createSlot(track);
    },
    /** Ignores the active track's events from now on; playing needs a new load. */
    discardTrack() {
      slot = null;
    },
    // A set-up that fails here is repeated, and reported, by the first load.
    setUp: () => enqueueCommand(() => audioPlayer.setUp().catch(() => {})),
    play: () => enqueueTrackCommand(() => audioPlayer.play()),
    seekTo: positionSec =>
      enqueueTrackCommand(() => audioPlayer.seekTo(positionSec)),
    pause: () => enqueueCommand(() => audioPlayer.pause()),
    setVolume(newVolume) {
      if (newVolume !== volume) {
        volume = newVolume;
        enqueueCommand(() => audioPlayer.setVolume(newVolume));
      }
    },
    reset() {
      slot = null;
      return enqueueCommand(() => audioPlayer.reset());
    },
  };
}
