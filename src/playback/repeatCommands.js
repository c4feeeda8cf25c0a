const REPEAT_MODES = ['off', 'all', 'one'];

export function createRepeatCommands({ store }) {
  return {
    setRepeatMode(repeatMode) {
      if (!REPEAT_MODES.includes(repeatMode)) {
        throw new RangeError(
          `repeatMode must be one of ${REPEAT_MODES.join(', ')}, got ${repeatMode}`,
        );
      }
      store.setState({ repeatMode });
    },

    /** The play in progress counts as the first. Changing the total keeps the count. */
    setRepeatCount(options) {
      if (options === null) {
        store.setState({ repeatCount: null });
        return;
      }
      const { totalPlays, stopsAfter = false } = options;
      if (!Number.isInteger(totalPlays) || totalPlays < 1) {
        throw new RangeError(
          `totalPlays must be a positive integer, got ${totalPlays}`,
        );
      }
      const currentPlay = Math.min(
        store.getState().repeatCount?.currentPlay ?? 1,
        totalPlays,
      );
      store.setState({ repeatCount: { totalPlays, currentPlay, stopsAfter } });
    },
  };
}
