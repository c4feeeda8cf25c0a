import { STORAGE_KEYS } from '../storage/keys';
import { getCurrentEntry } from './queue';

const POSITION_SAVE_INTERVAL_SEC = 5;

/** The position has its own record, so saving it never rewrites 500 entries. */
const RECORD_FIELDS = {
  [STORAGE_KEYS.playbackQueue]: [
    'entries',
    'isShuffled',
    'unshuffledEntryIds',
    'queueId',
    'sourceTitle',
    'repeatMode',
  ],
  [STORAGE_KEYS.playbackVolume]: ['volume'],
  [STORAGE_KEYS.recentlyPlayed]: ['recentSongs'],
};
const POSITION_FIELDS = ['currentEntryId', 'repeatCount', 'status'];

export function createPersistence({
  store,
  progressStore,
  userStorage,
  navigation,
}) {
  let savedPositionSec = 0;

  function savePosition() {
    const { currentEntryId, repeatCount } = store.getState();
    savedPositionSec = progressStore.getState().positionSec;
    userStorage.write(STORAGE_KEYS.playbackPosition, {
      currentEntryId,
      repeatCount,
      positionSec: savedPositionSec,
    });
    navigation.saveResumePosition();
  }

  store.subscribe((state, previousState) => {
    const hasChanged = field => state[field] !== previousState[field];
    Object.entries(RECORD_FIELDS)
      .filter(([, fields]) => fields.some(hasChanged))
      .forEach(([key, fields]) =>
        userStorage.write(
          key,
          Object.fromEntries(fields.map(field => [field, state[field]])),
        ),
      );
    if (POSITION_FIELDS.some(hasChanged)) {
      savePosition();
    }
  });

  return {
    savePosition,

    savePositionIfDue() {
      const { positionSec } = progressStore.getState();
      if (
        Math.abs(positionSec - savedPositionSec) >= POSITION_SAVE_INTERVAL_SEC
      ) {
        savePosition();
      }
    },

    restoreState() {
      const state = Object.assign(
        { entries: [] },
        ...Object.keys(RECORD_FIELDS).map(userStorage.read),
      );
      const position = userStorage.read(STORAGE_KEYS.playbackPosition);
      // The two records can disagree if the process died between their writes.
      const savedEntry = getCurrentEntry({ ...state, ...position });
      const entry = savedEntry ?? state.entries[0];
      progressStore.setState({
        positionSec: savedEntry ? position.positionSec : 0,
        durationSec: entry?.song.durationSec ?? 0,
      });
      store.setState({
        ...state,
        currentEntryId: entry?.id ?? null,
        repeatCount: savedEntry ? position.repeatCount : null,
      });
    },
  };
}
